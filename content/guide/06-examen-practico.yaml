title: El examen práctico
body: |
  Llegas a él con los exámenes médico y teórico aprobados. Dura **al menos 25 minutos**, cubre **5 km o más** y tiene dos partes:

  1. **Conducción libre**, 10 minutos: te dan un destino y tú eliges cómo llegar.
  2. **Conducción guiada**, 15 minutos: sigues las indicaciones de quien te examina.

  El recorrido incluye un paso de peatones, un PARE, un CEDA EL PASO, un semáforo y un estacionamiento.

  ### Cómo se califica

  No se suman puntos: se anotan tus errores durante todo el trayecto.

  | Tipo de error | Repruebas con |
  | --- | --- |
  | Reprobatorio | 1 |
  | Grave | 2 |
  | Leve | 10 |
  | Combinados | 1 grave y 5 leves |

  ### Errores reprobatorios

  Con cualquiera de estos, el examen termina ahí mismo:

  - Ir sin cinturón, tú o alguien que te acompañe.
  - No detenerte ante una luz roja o un PARE.
  - Superar el límite de velocidad.
  - Adelantar por la berma.
  - Incorporarte, virar o cambiar de pista obligando a desviarse a quien tiene la preferencia, con riesgo de choque.
  - Golpear a una persona, un animal, un vehículo o un objeto.
  - Perder el control del auto.
  - Desobedecer a Carabineros.

  ### Algunos errores graves

  - Cambiar de pista sin señalizar.
  - No respetar un CEDA EL PASO o la preferencia de peatones y ciclistas.
  - Ir demasiado cerca de otro vehículo.
  - Quedar bloqueando un cruce.
  - Soltar el volante con ambas manos.
  - Manipular el teléfono o la radio.
  - Abrir la puerta y bajarte sin mirar.

  ### Algunos errores leves

  - No ajustar el asiento o los espejos.
  - Partir con el freno de mano puesto.
  - Virar sin señalizar, o dejar el señalizador encendido.
  - Estacionar a más de 30 cm de la solera, o toparla.
  - Usar una marcha que no corresponde.

  > Esta pauta es la del Decreto 170, en su texto de 2013. Pregunta en tu municipalidad dónde parte el examen y qué debe cumplir el auto.
