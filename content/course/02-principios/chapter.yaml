title: Los principios de la conducción
summary: |
  Tu auto avisa cuando algo anda mal, y la física pone límites que ninguna destreza supera. De este capítulo, quédate con esto:

  - Un testigo **rojo** exige atención inmediata. Si es el del aceite, apaga el motor.
  - En una emergencia, frena con toda tu fuerza. **Con ABS**, mantén el pedal a fondo; **sin ABS**, alívialo si las ruedas se bloquean.
  - Neumáticos: presión medida **en frío**, surcos aconsejados de **3 mm** o más y cambio al menos cada **5 años**.
  - Los espejos siempre dejan **puntos ciegos**.
  - Detenerse es reaccionar y después frenar. Al **doble** de velocidad, la frenada es **cuatro veces** más larga.
  - Reduce antes de la curva y baja las cuestas en una marcha baja.
  - El cinturón va sobre la **clavícula** y los **huesos de la cadera**. El airbag no lo reemplaza.
  - El apoya cabezas queda a **4 cm** de tu cabeza, como máximo.
free: false
