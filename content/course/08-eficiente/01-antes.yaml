id: t8-antes
title: Antes de partir
pages:
  - key: que-es
    title: Lo mismo, con menos
    body: |
      Dos personas hacen el mismo recorrido en autos iguales, y una llega con bastante más bencina en el estanque. La diferencia es la **conducción eficiente**: una actitud y una manera de manejar que le sacan más provecho a la energía.

      No se trata de viajar menos ni de cambiar el auto, sino de **hacer lo mismo gastando menos**. Sus técnicas bajan el consumo **entre un 10 y un 15%**. Si cargas $100.000 al mes, son de $10.000 a $15.000 que se quedan contigo.

      Y ganas más que eso:

      - **Menos gasto en mantención**, porque el auto se desgasta menos.
      - **Menos contaminantes**, entre ellos el **dióxido de carbono**. Este gas se acumula en la atmósfera y retiene el calor: es uno de los grandes causantes del efecto invernadero.
      - **Más seguridad** para ti y para el resto.

      > No intentes cambiarlo todo en un día. Suma las técnicas de a una, hasta que te salgan sin pensar.
  - key: planifica
    title: El ahorro empieza en el mapa
    body: |
      Lo primero de una conducción eficiente ocurre con el motor apagado: **planificar la ruta y salir con tiempo**.

      1. **Mira el mapa.** Quizá hay un camino más corto que el de siempre.
      2. **Esquiva la congestión** y, si puedes, la hora punta. En un taco el motor pasa más rato encendido y vives frenando y volviendo a partir. En una vía despejada llevas una **velocidad constante**, que es como el auto rinde más.
      3. **Junta tus trámites.** El banco, la feria y la farmacia caben en una sola salida.

      Por eso la ruta más corta no es necesariamente la más barata: unas cuadras de más por una avenida fluida pueden gastar menos que un atajo atochado.

      Si usas GPS, **programa el destino antes de partir** y sigue las indicaciones **por audio**. Durante el viaje no manipules el teléfono, tampoco en una luz roja.

      > Planificar trae un premio extra: llegas con menos estrés y menos cansancio.
  - key: peso-y-aire
    title: El peso y el viento
    body: |
      Cada kilo que llevas se mueve con combustible. **A más peso, más consumo**, en la ciudad y en la carretera, y da igual si va bien ordenado. Abre la maleta y deja en casa lo que no necesitas, como esa caja de herramientas que pasea contigo desde el verano.

      Lo que va **en el techo** te cobra dos veces. Además de pesar, choca con el aire. Esa oposición se llama **resistencia aerodinámica** y crece con la velocidad.

      ![El aire pasa suave sobre un auto sin carga y forma remolinos tras otro con un bulto en el techo](c8-aerodinamica)

      En carretera, un portaequipajes o un bulto sobre el techo puede subir el consumo **más de un 20%**. Es más que todo lo que ahorras manejando bien. Y no hace falta que sea pesado: al aire lo frena el tamaño.

      > Si cabe adentro, llévalo adentro. Y al volver de las vacaciones, saca la parrilla: vacía también gasta.
  - key: mantencion
    title: Neumáticos y filtros
    body: |
      ¿Has pedaleado con una rueda baja? A tu motor le pasa lo mismo. Con **5 PSI menos** de lo indicado, algo que a simple vista no se nota, el consumo sube cerca de un **3%**.

      Revisa la presión con la frecuencia que pida el fabricante o, **al menos, cada dos semanas**, y además **antes de cada viaje largo**. El valor correcto está en el manual y en el **marco de una puerta**, normalmente la de quien conduce.

      Dos filtros también influyen:

      | En mal estado | Qué pasa | Gasto extra |
      | --- | --- | --- |
      | Filtro de aire | Falta aire y el combustible no se quema entero | Hasta 1,5% |
      | Filtro de combustible | La bomba se esfuerza más, y puede faltar combustible al acelerar | Cerca de 0,5% |

      Un auto bien mantenido te devuelve cuatro cosas: es **más seguro**, sus piezas **duran más**, **rinde mejor** y tiene **mayor disponibilidad**, es decir, pasa menos días en pana o en el taller.
concepts:
  - id: c8-beneficios
    title: Qué se gana con la eficiencia
    rule: Conducir con eficiencia es hacer lo mismo gastando menos. Ahorra entre 10 y 15% de combustible, abarata la mantención y reduce la contaminación.
    source: pp. 127-128
    page: que-es
    questions:
      - variation: 1
        situation: true
        text: Usas 100 litros de bencina al mes. Si haces los mismos viajes con técnicas de conducción eficiente, ¿cuánto puedes esperar ahorrar?
        answer: De 10 a 15 litros
        wrong:
          - text: De 2 a 4 litros
            note: La manera de manejar pesa bastante más; el ahorro parte en un 10%.
          - text: De 35 a 40 litros
            note: Cambiar de hábitos ayuda, pero no recorta más de un tercio del consumo.
        explanation: La manera de conducir reduce el consumo entre un 10 y un 15%, sin cambiar de auto ni de recorridos.
      - variation: 2
        text: Tres vecinos bajaron su gasto en combustible. ¿Cuál lo logró con conducción eficiente?
        answer: Marta, que hace sus viajes de siempre con otros hábitos
        wrong:
          - text: Luis, que dejó de salir los fines de semana
            note: Gasta menos porque hace menos; la eficiencia es hacer lo mismo con menos.
          - text: Inés, que encontró una bencinera más barata
            note: Paga menos por litro, pero sigue consumiendo lo mismo.
        explanation: La conducción eficiente es una manera de manejar que saca más kilómetros de cada litro, sin renunciar a nada de lo que haces.
      - variation: 3
        situation: true
        text: Llevas un año conduciendo de manera eficiente, con los mismos recorridos de antes. ¿Qué debería pasar con tu gasto en mantención?
        answer: Bajar, porque las piezas trabajan menos exigidas
        wrong:
          - text: Subir, porque las marchas altas fuerzan el motor
            note: En una marcha alta bien elegida el motor gira más lento y va más descansado.
          - text: Seguir igual, porque depende del kilometraje
            note: También depende de cómo manejas; los acelerones y frenazos desgastan el auto.
        explanation: Acelerar y frenar con suavidad desgasta menos las piezas. El ahorro se nota en cada viaje y también en el taller.
  - id: c8-planificar
    title: Planificar el viaje
    rule: Planifica antes de salir. Busca rutas cortas y despejadas, junta tus trámites y deja el GPS programado para seguirlo por audio.
    source: p. 128
    page: planifica
    questions:
      - variation: 1
        situation: true
        text: El mapa te ofrece estas dos rutas para ir al trabajo. ¿Con cuál es probable que gastes menos combustible?
        picture: c8-dos-rutas
        alt: La ruta 1 mide 8 km, tiene taco y toma 40 minutos. La ruta 2 mide 9 km, está despejada y toma 15 minutos
        answer: Con la 2, porque llevas un ritmo parejo
        wrong:
          - text: Con la 1, porque recorres menos distancia
            note: Un kilómetro menos no compensa 25 minutos más de motor encendido.
          - text: Con ambas igual, porque miden casi lo mismo
            note: El largo se parece, pero en un taco frenas y partes una y otra vez.
        explanation: Sin congestión mantienes una velocidad constante y el motor funciona mucho menos tiempo.
      - variation: 2
        situation: true
        text: El martes tienes que hacer tres trámites en el centro de Puerto Montt y quieres gastar poca bencina. ¿Qué plan es más eficiente?
        answer: Una sola salida larga, a media mañana
        wrong:
          - text: Tres salidas cortas, fuera de la hora punta
            note: Evitas el taco, pero cada regreso a casa suma kilómetros.
          - text: Una sola salida, a las ocho de la mañana
            note: Juntar los trámites está bien, pero en hora punta pierdes parte del ahorro.
        explanation: Al reunir los trámites evitas viajes, y al esquivar la hora punta evitas el taco. Haces lo mismo con menos combustible.
      - variation: 3
        situation: true
        text: Usarás el GPS del celular para no dar vueltas de más en una ciudad que no conoces. ¿Cómo lo aprovechas bien?
        answer: Lo programas antes de salir y te guías solo por la voz
        wrong:
          - text: Lo vas ajustando cuando te detengas en cada luz roja
            note: En una luz roja sigues conduciendo, y no debes manipular el teléfono.
          - text: Lo silencias y te guías por el mapa de la pantalla
            note: Es la pantalla la que te saca la vista del camino, no el audio.
        explanation: Con la ruta lista de antemano ahorras kilómetros, y con el audio la sigues sin tocar ni mirar el teléfono.
  - id: c8-peso-y-techo
    title: La carga y el consumo
    rule: Todo peso extra sube el consumo. En el techo, además, frena el aire y puede subirlo más de 20% en carretera.
    source: pp. 128-129
    page: peso-y-aire
    questions:
      - variation: 1
        text: Estos autos son iguales y viajan juntos por la carretera, a 100 km/h. ¿Cuál gasta más combustible?
        picture: c8-dos-cargas
        alt: El auto A lleva 30 kg dentro de la maleta. El auto B lleva un bulto grande de 20 kg sobre el techo
        answer: El auto B
        wrong:
          - text: El auto A
            note: Su carga pesa diez kilos más, pero eso influye muy poco frente a un bulto que frena el aire.
          - text: Los dos por igual
            note: El peso se parece, pero el bulto del techo además frena el aire.
        explanation: A velocidad de carretera, un bulto en el techo puede subir el consumo más de un 20%, aunque sea liviano.
      - variation: 2
        situation: true
        text: Viajas de Santiago a Pucón con los bolsos amarrados sobre el techo. En el peor caso, ¿cuánto sube tu consumo en la carretera?
        answer: Más de un 20%
        wrong:
          - text: Cerca de un 10%
            note: Puede ser más del doble; a alta velocidad el aire opone mucha resistencia.
          - text: Hasta un 3%
            note: Eso es lo que cuesta llevar los neumáticos con 5 PSI de menos.
        explanation: El motor debe empujar ese bulto contra el aire durante todo el viaje. Lo que quepa adentro, llévalo adentro.
      - variation: 3
        situation: true
        text: Volviste de vacaciones y quedó una pesada caja de camping en la maleta, bien amarrada. ¿Cuándo influye en tu consumo de combustible?
        answer: En todos los trayectos
        wrong:
          - text: Solo en las subidas pronunciadas
            note: En plano también hace falta más fuerza para mover un auto más pesado.
          - text: Recién al superar la carga máxima
            note: No hay un peso gratis; el consumo sube con cada kilo que agregas.
        explanation: Mover más peso exige más fuerza, y esa fuerza sale del combustible. Lo que no vas a usar gasta menos guardado en casa.
  - id: c8-presion
    title: Presión y consumo
    rule: Un neumático bajo gasta más. Revisa la presión al menos cada dos semanas y antes de un viaje largo; el valor está en el manual o en el marco de la puerta.
    source: p. 129
    page: mantencion
    questions:
      - variation: 1
        text: Para no gastar combustible de más, ¿cuánto es lo máximo que conviene dejar pasar sin medir el aire de los neumáticos, si el manual no lo dice?
        answer: Dos semanas
        wrong:
          - text: Un mes
            note: En un mes pueden perder presión sin que lo notes; el plazo es la mitad.
          - text: Tres meses
            note: Pasarías buena parte de ese tiempo gastando de más.
        explanation: Los neumáticos pierden aire de a poco. Medirlos al menos cada dos semanas evita que el motor trabaje de más.
      - variation: 2
        situation: true
        text: En el servicentro descubres que tus neumáticos tienen 27 PSI, y el fabricante indica 32. ¿Cómo ha afectado eso a tu consumo?
        answer: Lo subió cerca de un 3%
        wrong:
          - text: Lo subió cerca de un 20%
            note: Un alza así la provoca un bulto en el techo; 5 PSI cuestan bastante menos.
          - text: Lo bajó cerca de un 2%
            note: Un neumático blando se siente más suave, pero cuesta más hacerlo rodar.
        explanation: Con menos aire, mover el auto exige más trabajo, igual que pedalear con una rueda desinflada. Parece poco, pero lo pagas en cada kilómetro.
      - variation: 3
        situation: true
        text: Mañana viajas de Santiago a Arica. Mediste la presión hace nueve días y los neumáticos se ven bien. ¿Cuándo la vuelves a medir?
        answer: Mañana mismo, antes de salir de casa
        wrong:
          - text: Al cumplirse las dos semanas
            note: Ese plazo es para el uso diario; un viaje largo pide una revisión adicional.
          - text: En la primera parada de la ruta
            note: Ya habrías rodado sin saberla, y con los neumáticos calientes la lectura engaña.
        explanation: Además del control habitual, la presión se revisa antes de cada viaje largo. En tantos kilómetros, una pequeña pérdida sale cara.
  - id: c8-mantencion
    title: Mantención y rendimiento
    rule: Un auto bien mantenido es más seguro, dura más y rinde mejor. Los filtros de aire y de combustible en mal estado aumentan el consumo.
    source: p. 130
    page: mantencion
    questions:
      - variation: 1
        situation: true
        text: El mecánico te muestra el filtro de aire de tu auto, lleno de tierra. ¿Por qué eso te hace gastar más?
        answer: Porque parte del combustible no se alcanza a quemar
        wrong:
          - text: Porque el ventilador trabaja más para enfriar el motor
            note: Ese aire no es para enfriar; se mezcla con el combustible.
          - text: Porque la bomba de bencina debe hacer más fuerza
            note: Eso ocurre cuando el filtro malo es el de combustible.
        explanation: Para entregar toda su energía, el combustible necesita la proporción justa de aire. Si falta aire, una parte se desperdicia.
      - variation: 2
        text: ¿Qué provoca un filtro de combustible en mal estado?
        answer: Más consumo, porque la bomba se esfuerza más
        wrong:
          - text: Menos consumo, porque deja pasar menos bencina
            note: Que pase con dificultad no ahorra; la bomba trabaja más y la combustión empeora.
          - text: Más consumo, porque deja pasar bencina de sobra
            note: Es al revés; puede faltar combustible cuando aceleras.
        explanation: La bomba debe hacer más fuerza para llevar el combustible al motor, y aun así puede no llegar el necesario al acelerar.
      - variation: 3
        situation: true
        text: Trabajas con tu auto y en el taller te dicen que las mantenciones al día le dan «mayor disponibilidad». ¿Qué significa?
        answer: Que pasará menos días en pana
        wrong:
          - text: Que andará más kilómetros por estanque
            note: Eso es el rendimiento, otro beneficio de la mantención.
          - text: Que tendrá más potencia de reserva
            note: No se refiere a la fuerza del motor, sino a poder contar con el auto.
        explanation: Un auto disponible es el que funciona cuando lo necesitas. La mantención también lo hace más seguro, duradero y económico.
