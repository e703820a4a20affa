title: Conducción en circunstancias especiales
free: false
summary: |
  De noche, con carga o con mal tiempo ves menos, o tu auto se agarra peor al camino. Casi todo se resuelve con menos velocidad, más distancia y movimientos suaves. Lo demás hay que saberlo:

  - **Luces:** bajas en la ciudad y altas en el campo. En vías interurbanas van encendidas también de día.
  - **Remolque:** no más pesado que la tara del auto, y hasta 3.500 kg entre ambos.
  - **Autopista:** tiene prioridad quien ya va por ella. En una pana, baja por la derecha y espera fuera de la berma.
  - **Túnel:** si el auto no se mueve, te quedas adentro; si se incendia y no puedes sacarlo, te bajas.
  - **Lluvia:** las primeras gotas son las peores, y frenar toma al menos el doble.
  - **Nieve y hielo:** cadenas en las ruedas motrices. Sobre hielo, frenar toma hasta 10 veces más.
  - **Niebla:** luces bajas y neblineros delanteros; los traseros, solo si es espesa.
  - **Viento de costado:** marcha más baja y volante firme, contra el viento.
