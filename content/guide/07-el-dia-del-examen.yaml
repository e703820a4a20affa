title: El día del examen
body: |
  Es normal sentir nervios. Saber lo que viene ayuda a que pesen menos.

  ### El día anterior

  - Confirma con tu municipalidad la hora, el lugar y qué exámenes rendirás ese día.
  - Deja listos tus documentos y, si los usas, tus lentes o tu audífono.
  - Duerme bien y no tomes alcohol: el cansancio alarga tu tiempo de reacción.

  ### Frente al computador

  Tienes más de un minuto por pregunta. Lee el enunciado y todas las alternativas antes de marcar, y fíjate en palabras como «no» o «excepto». Si no entiendes cómo se usa el programa, pregunta antes de empezar.

  ### Antes de mover el auto

  La evaluación comienza con el auto detenido. Hazte esta rutina:

  1. Ubica los documentos del vehículo: debes saber cuál es cuál.
  2. Ajusta el asiento y los espejos.
  3. Reconoce los mandos, como las luces y el limpiaparabrisas.
  4. Comprueba que las puertas estén cerradas y que **todos lleven cinturón**.
  5. Enciende el motor, mira el tránsito, señaliza y suelta el freno de mano.

  ### En el recorrido

  Detente por completo en cada PARE, señaliza cada viraje y cambio de pista, y vigila el velocímetro. Al terminar, pon el freno de mano y mira antes de abrir la puerta.

  > Un error leve, por sí solo, no te hace reprobar. Respira y concéntrate en la cuadra que viene.
