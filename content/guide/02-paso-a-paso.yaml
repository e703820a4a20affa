title: Tu licencia, paso a paso
body: |
  Todo el trámite pasa por la **Dirección de Tránsito** de tu municipalidad. Este es el camino:

  1. **Revisa los requisitos** de edad, estudios y residencia.
  2. **Prepárate.** El examen teórico se basa en el *Libro para la Conducción en Chile*, que CONASET publica gratis. Para el práctico necesitas práctica real al volante.
  3. **Averigua cómo atienden.** Algunas municipalidades dan hora y otras reciben por orden de llegada.
  4. **Presenta tus documentos.** Con eso se abre tu proceso.
  5. **Rinde los exámenes médico y teórico.** Necesitas aprobar ambos para seguir.
  6. **Rinde el examen práctico**, conduciendo en la calle.
  7. **Retira tu licencia.** Los resultados se saben de inmediato, pero el documento puede demorar uno o dos días.

  ### Si tomas un curso

  Te conviene una escuela de conductores de la misma comuna donde harás el trámite: la escuela debe prestarte el auto para el examen práctico.

  > Hay municipalidades que no entregan licencias. Si la tuya es una de ellas, pregunta ahí mismo dónde te corresponde postular.
