title: Ya tienes tu licencia
body: |
  ¡Felicitaciones! Ahora viene la experiencia. Parte por trayectos conocidos, de día y sin apuro.

  ### Lo que va siempre contigo

  - Tu **licencia de conducir**.
  - El **permiso de circulación**, que para autos particulares se paga cada marzo.
  - El certificado del **SOAP**, el seguro obligatorio anual. Cubre lesiones y muerte, pero no daños materiales.
  - El certificado vigente de **revisión técnica** o de homologación.

  Si circulas sin placa patente, permiso de circulación o SOAP, pueden retirarte el auto.

  ### Cuida tu licencia

  Cumple las restricciones que tenga anotadas: si dice que usas lentes, no puedes manejar sin ellos. Por lo general se renueva **cada 6 años**; revisa la fecha en la tuya.

  Además de la multa, estas faltas la suspenden desde la primera vez:

  | Falta | Suspensión |
  | --- | --- |
  | Pasar una luz roja o un PARE | 5 a 45 días |
  | Manipular el celular | 5 a 45 días |
  | Conducir bajo la influencia del alcohol | 3 meses |
  | Conducir en estado de ebriedad | 2 años |

  No son las únicas, y los plazos crecen si reincides o si hay víctimas.

  ### Si participas en un siniestro

  Si hay personas lesionadas, debes **detenerte, ayudar y avisar a la policía**, tengas o no la culpa. Huir es un delito. Guarda estos números: **131** SAMU, **132** Bomberos y **133** Carabineros.

  > Desde 2025 existe también la licencia digital. Al retirar la tuya, pregunta en tu municipalidad cómo activarla y si debes llevar además la tarjeta.
