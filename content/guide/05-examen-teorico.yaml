title: El examen teórico
body: |
  Lo rindes en un computador, que elige tus preguntas al azar.

  | El examen | En cifras |
  | --- | --- |
  | Preguntas | 35 |
  | Con puntaje doble | 3 |
  | Puntaje máximo | 38 |
  | Puntaje para aprobar | 33 |
  | Tiempo | 45 minutos |

  O sea, puedes perder **hasta 5 puntos**. Si fallas las tres preguntas dobles pierdes 6 y repruebas, aunque todo lo demás esté bien.

  ### Los temas que pueden valer doble

  - Alcohol
  - Velocidad
  - Cinturón de seguridad
  - Sistemas de retención infantil
  - Casco

  ### Cómo prepararte

  El banco oficial es reservado y tiene más de 1.000 preguntas, así que memorizar respuestas sirve de poco. Lo que funciona es entender cada regla hasta reconocerla en una situación nueva.

  Estudia un rato cada día, vuelve sobre tus errores y haz ensayos con reloj. Cuando apruebes varios seguidos con puntos de sobra, es buen momento para rendir.

  > Las preguntas de Pista B son propias y se basan en el libro de CONASET. No son las del examen municipal.
