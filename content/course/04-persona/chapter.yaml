title: La persona en el tránsito
free: false
summary: |
  La pieza más importante del auto eres tú, y tienes límites: la vista se engaña, la atención se dispersa y el juicio falla antes de que lo notes. Este capítulo te enseña a reconocerlos a tiempo.

  - A más velocidad, **más angosto** es tu campo visual.
  - El apuro, la rabia y las ganas de impresionar te hacen aceptar riesgos que conoces.
  - De **0,31 a 0,79 g/l** conduces bajo la influencia del alcohol; desde **0,8 g/l**, en estado de ebriedad. La única tasa segura es **cero**.
  - El cuerpo elimina el alcohol despacio, y ni el café ni una ducha lo apuran.
  - Las drogas, varias enfermedades y remedios tan comunes como los de la alergia también alteran la conducción.
  - El sueño se quita durmiendo. En viajes largos, descansa **20 a 30 minutos cada 2 horas o 200 km**.
