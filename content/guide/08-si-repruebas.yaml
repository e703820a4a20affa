title: Si repruebas
body: |
  Reprobar una vez no te devuelve al principio. En cada proceso tienes **dos oportunidades** para el examen teórico y otras dos para el práctico.

  La repetición debe ser dentro de **25 días hábiles**, contados desde que reprobaste. Si fallas de nuevo o dejas pasar el plazo, la licencia queda **denegada** y el proceso se cierra.

  ### Volver a postular

  Puedes abrir otro proceso, con tus documentos al día, después de una espera:

  | Denegación | Debes esperar |
  | --- | --- |
  | La primera | 30 días hábiles |
  | Cada una de las siguientes | 6 meses |

  ### Si no alcanzas a repetirlo

  Con un motivo justificado, como una enfermedad o tu trabajo, puedes pedir más plazo. Hazlo **antes de que se cumplan los 25 días hábiles**. La municipalidad decide si lo concede.

  ### Aprovecha el segundo intento

  Anota ese mismo día los temas o las maniobras que te costaron, y dedica a eso tu práctica. Elige una fecha que te deje tiempo para prepararte, sin quedar al borde del plazo.

  > Antes de irte, pregunta en la municipalidad qué día exacto vence tu plazo y cómo se agenda la repetición.
