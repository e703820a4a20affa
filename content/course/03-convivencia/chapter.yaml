title: Convivencia vial
free: false
summary: |
  El tránsito no son los autos: son las personas que comparten la calle. Convivir bien es respetarse para que todas lleguen.

  - La **educación vial** une valores, normas y señales, y la necesitan también quienes no conducen.
  - La meta de la **seguridad vial** es eliminar los siniestros. Se parte por reducir su número y sus consecuencias.
  - La mayoría percibe **menos riesgo del que corre**. El primer paso es aceptar que a ti también te puede pasar.
  - Los grandes **factores de riesgo** son las distracciones, el alcohol y las drogas, la velocidad inadecuada y conducir con cansancio, estrés o fármacos.
  - La **confianza** es esperar que cada cual cumpla las normas. Toda infracción la debilita.
  - La **precaución** es el principio fundamental: cualquiera puede equivocarse o no haberte visto.
  - La **solidaridad** es la mejor virtud: ceder, dejar espacio y cuidar a quien va más expuesto.
  - Una **velocidad adecuada** te deja controlar el auto y reaccionar a tiempo.
