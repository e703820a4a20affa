title: El examen médico y psicotécnico
body: |
  Aquí no hay materia que estudiar. Se comprueba que ves, oyes, reaccionas y coordinas lo suficiente para conducir, y tienes una **entrevista médica** sobre tu salud.

  ### Vista y oído

  Miden tu agudeza visual, cuánto ves hacia los lados, cómo calculas la profundidad, tu visión nocturna y cómo te recuperas de un encandilamiento. También debes distinguir el rojo, el verde y el amarillo, y pasar una prueba de audición. **Si usas lentes, llévalos:** la agudeza se puede medir con ellos puestos.

  ### Reacción y coordinación

  Los equipos no son iguales en todas partes. Estas son tres de las pruebas, con lo que exige cada una:

  - **Reactímetro.** Pisas el freno apenas se enciende una luz roja. Tu promedio debe ser de **0,43 segundos o menos**.
  - **Punteado.** Durante 30 segundos aciertas con un puntero en los orificios de un disco que gira. Necesitas **24 aciertos o más**; también cuentan los errores y el tiempo de contacto.
  - **Palanca o «tijeras».** Con ambas manos guías una punta por un camino angosto, sin tocar los bordes. En 60 segundos se aceptan **hasta 12 errores**, que no sumen más de 5 segundos.

  Una dificultad no siempre te deja sin licencia. Según el caso, pueden otorgártela con restricciones, como usar lentes o audífono.

  > Estas cifras son las del Decreto 170, en su texto de 2013, y valen para los equipos municipales. Practicar en el teléfono te ayuda a conocer las pruebas, pero no predice tu resultado. Confirma en tu municipalidad cuáles aplican.
