title: Qué necesitas para postular
body: |
  La **licencia Clase B** es la de los autos particulares. Te permite conducir vehículos de tres o más ruedas con hasta 9 asientos, sin contar el tuyo, y vehículos de carga de hasta 3.500 kg de peso bruto. Para una moto necesitas otra: la Clase C.

  ### Los requisitos

  - Tener **18 años** cumplidos.
  - Haber terminado la **enseñanza básica**.
  - Acreditar tu **residencia**, porque el trámite se hace en la comuna donde vives.
  - Tener **idoneidad moral**. La evalúa la Dirección de Tránsito a partir de tus antecedentes.
  - Aprobar los exámenes **médico, teórico y práctico**.

  ### Si tienes 17 años

  Puedes postular como excepción, con dos condiciones: aprobar un curso en una escuela de conductores y tener la autorización de tu madre, padre, apoderado o representante legal.

  Hasta que cumplas 18 no podrás manejar a solas. En el asiento delantero debe ir alguien en condiciones de tomar el volante, con una licencia que sirva para vehículos Clase B y tenga **5 años o más** de antigüedad.

  > Los requisitos pueden cambiar. Antes de empezar, confírmalos en la Dirección de Tránsito de tu municipalidad.
