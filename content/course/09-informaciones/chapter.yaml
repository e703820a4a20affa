title: Informaciones importantes
free: false
summary: |
  Este capítulo reúne lo que necesitas saber el día en que algo sale mal, y los papeles y deberes que vienen con tener un auto y una licencia.

  - En un siniestro con personas lesionadas debes **detenerte, ayudar y avisar a la policía**, tengas o no la culpa. Los números son **131** (SAMU), **132** (Bomberos) y **133** (Carabineros).
  - No muevas a una persona herida, salvo peligro inminente, y nunca le quites el casco.
  - El auto necesita **patente, permiso de circulación, SOAP y revisión técnica**.
  - Manipular el celular es una infracción **gravísima**, incluso en una luz roja.
  - Dos infracciones graves o gravísimas en **12 meses** suspenden tu licencia.
  - Con ABS, frena a fondo y no sueltes. Si fallan los frenos, bombea el pedal, baja cambios y **no apagues el motor**.
  - El color del humo te dice qué falla tiene el motor.
