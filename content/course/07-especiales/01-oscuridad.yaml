id: t7-oscuridad
title: Conducir de noche
pages:
  - key: vista
    title: De noche, la vista engaña
    body: |
      De noche aumenta el riesgo de sufrir un siniestro, y una buena parte de la culpa es de los ojos. Tardan en acostumbrarse a la oscuridad, y unos focos de frente pueden cegarlos por un momento aunque no los mires. Si te pasa, baja la velocidad y, de ser necesario, detente.

      Hay un engaño menos conocido. Para calcular una distancia, tu cerebro se apoya en los **colores y contornos** de las cosas. La oscuridad los borra, y lo mismo hacen la niebla y la lluvia.

      > Sin esas pistas, el vehículo que viene de frente **parece estar más lejos** de lo que está.

      El error va justo hacia el lado peligroso: crees que alcanzas a adelantar, y el espacio real es menor. Si el cálculo te da justo, no alcanza.

      Que descubras a tiempo un obstáculo depende de:

      - tus focos, por su potencia y su ajuste;
      - tu propia vista;
      - cuánta luz devuelve el obstáculo;
      - el tiempo que haga;
      - la fuerza de los focos que vienen en contra.

      Como controlas poco de esa lista, de noche deja más distancia con el vehículo de adelante.
  - key: peatones
    title: A qué distancia ves a alguien
    body: |
      En un camino oscuro ves únicamente lo que devuelve la luz de tus focos. Por eso la ropa de quien camina por la orilla cambia tanto las cosas. Estas son las distancias a las que recién aparece:

      | Ropa | Luces bajas | Luces altas |
      | --- | --- | --- |
      | Oscura | 25 m | 150 m |
      | Clara | 60 m | 300 m |
      | Con reflectante | 125 m | 450 m |

      Quédate con el primer número. A 90 km/h recorres 25 metros en un segundo, que es lo que demoras en reaccionar. Con luces bajas, llegarías hasta una persona vestida de oscuro **antes de empezar a frenar**.

      La ropa clara ayuda, pero un reflectante ayuda mucho más: con luces bajas se ve cinco veces más lejos que la ropa oscura, y cerca del doble que la clara. Acuérdate cuando te toque bajarte del auto de noche.

      Las luces bajas deben alumbrar obstáculos al menos a 50 metros, y las altas, al menos a 150. Pero que un tramo esté alumbrado no asegura que veas todo lo que hay en él.
  - key: encendido
    title: Cuándo y qué luces encender
    body: |
      Las luces sirven para ver y, tanto o más, para que te vean. Son obligatorias en tres casos:

      1. **De noche.** El plazo parte media hora después de que se pone el sol y termina media hora antes de que salga.
      2. **Con mala visibilidad**, sea la hora que sea.
      3. **En vías interurbanas**, las que unen ciudades: siempre, incluso a mediodía y con sol. No hace falta que una señal lo diga.

      ![Señal redonda de borde rojo con un foco que alumbra](sign-RO-9)

      Esta señal te ordena llevar las luces encendidas, de día o de noche. En la ciudad, de día y con buen tiempo, las bajas no son obligatorias, aunque sí recomendables: peatones y conductores te notan antes.

      ### ¿Bajas o altas?

      - En **vías urbanas**, bajas. Donde hay alumbrado público no se usan las altas, aunque la calle esté vacía. Ojo: bajo los faroles igual cuesta distinguir a peatones y ciclistas.
      - En **caminos y vías rurales**, altas, salvo cuando puedas encandilar a otro conductor.

      > Las luces de estacionamiento son para el auto detenido. Nunca reemplazan a las bajas para circular, ni siquiera al atardecer.
concepts:
  - id: c7-distancias-de-noche
    title: Cálculo de distancias de noche
    rule: Con oscuridad, niebla o lluvia se pierden colores y contornos, y el tránsito que viene de frente parece más lejano de lo que está.
    source: p. 109
    page: vista
    questions:
      - variation: 1
        situation: true
        text: Es de noche y quieres adelantar a un camión. Al fondo de la recta ves los focos de un auto que se acerca. ¿Qué error es típico en ese momento?
        answer: Creer que está más lejos de lo que está
        wrong:
          - text: Creer que está más cerca de lo que realmente está
            note: Los focos brillan, pero sin contornos el vehículo parece más lejano, no más próximo.
          - text: Creer que viene más rápido de lo que viene
            note: El engaño de la noche te hace sentir que sobra espacio, no que falta.
        explanation: En la oscuridad el tránsito contrario parece más lejano. El espacio real para adelantar es menor que el que calculas.
      - variation: 2
        text: ¿Por qué de noche cuesta más estimar a qué distancia está otro vehículo?
        answer: Porque se borran sus colores y contornos
        wrong:
          - text: Porque sus focos lo hacen ver más grande
            note: Si se viera más grande parecería más cercano, y ocurre lo contrario.
          - text: Porque la vista se cansa al final del día
            note: El error aparece aunque hayas descansado, porque nace de la falta de luz.
          - text: Porque el parabrisas desvía la luz
            note: El parabrisas es el mismo de día, cuando calculas mejor.
        explanation: El cerebro mide distancias con colores y bordes nítidos. Cuando la oscuridad se los quita, calcula mal.
      - variation: 3
        situation: true
        text: A mediodía, con lluvia, camino a Valdivia, ves venir un bus y calculas que está a unos 300 m. ¿Dónde es más probable que esté?
        answer: Más cerca, pues el agua borra sus contornos
        wrong:
          - text: Más lejos, pues las gotas agrandan su imagen
            note: La lluvia no agranda al bus, sino que lo hace parecer más lejano.
          - text: Ahí mismo, pues con luz de día la vista mide bien
            note: La lluvia difumina los contornos también de día.
        explanation: La lluvia y la niebla borran los contornos igual que la oscuridad. Para adelantar tienes menos espacio del que calculas.
  - id: c7-visibilidad-peatones
    title: Ver a un peatón en la oscuridad
    rule: Con luces bajas ves a una persona de ropa oscura a 25 m; de ropa clara, a 60 m, y con reflectante, a 125 m.
    source: p. 110
    page: peatones
    questions:
      - variation: 1
        situation: true
        text: Vas con luces bajas por un camino sin alumbrado. Alguien camina por la orilla con parka y pantalón negros. ¿A qué distancia, más o menos, lo verás?
        answer: A 25 m
        wrong:
          - text: A 60 m
            note: A esa distancia verías a alguien con ropa clara.
          - text: A 125 m
            note: Para verse desde tan lejos con luces bajas tendría que llevar un reflectante.
        explanation: La ropa oscura casi no devuelve luz. Esos 25 m son los que recorres en un segundo a 90 km/h.
      - variation: 2
        situation: true
        text: De noche te bajas del auto con ropa oscura y te pones un chaleco reflectante. ¿Cuánto cambia la distancia a la que te ve quien viene con luces bajas?
        answer: Se multiplica por cinco
        wrong:
          - text: Se multiplica por dos
            note: Algo más del doble es lo que consigue la ropa clara. El reflectante logra mucho más.
          - text: Se multiplica por tres
            note: Serían 75 m, y con luces bajas el reflectante se ve desde bastante más lejos.
        explanation: Con luces bajas pasas de ser visible a 25 m a serlo a 125 m. Son 100 m más para que el otro reaccione y frene.
      - variation: 3
        situation: true
        text: Conduces a 90 km/h con luces bajas y tus focos descubren a una persona vestida de oscuro, parada en tu pista. Reaccionas en un segundo. ¿Qué alcanza a pasar?
        answer: Llegas hasta ella cuando recién vas a empezar a frenar
        wrong:
          - text: Llegas hasta ella a la mitad de tu velocidad
            note: Para perder velocidad necesitas metros de frenado, y aquí se van todos en reaccionar.
          - text: Te detienes justo, si el pavimento está seco
            note: El agarre no ayuda mientras tu pie todavía no llega al freno.
        explanation: La ves a unos 25 m, y eso mismo avanza el auto durante tu segundo de reacción. Con luces bajas hay que ir más lento.
  - id: c7-horario-luces
    title: Horario de las luces
    rule: Las luces son obligatorias entre media hora después de ponerse el sol y media hora antes de que salga, y cuando la visibilidad lo exija.
    source: p. 110
    page: encendido
    questions:
      - variation: 1
        situation: true
        text: Andas por el centro de Talca en una tarde despejada. El sol se pone a las 19:00. ¿Desde qué hora es obligatorio llevar las luces encendidas?
        answer: Desde las 19:30
        wrong:
          - text: Desde las 19:00
            note: Conviene encenderlas ya, pero la obligación empieza media hora más tarde.
          - text: Desde las 18:30
            note: La media hora se cuenta después de la puesta de sol, no antes.
        explanation: Tras la puesta de sol queda un rato de claridad. Por eso la obligación parte 30 minutos después, aunque puedes encenderlas antes.
      - variation: 2
        text: En la ciudad, con cielo despejado, ¿hasta cuándo dura por la mañana la obligación de circular con luces?
        answer: Hasta 30 minutos antes de que salga el sol
        wrong:
          - text: Hasta 30 minutos después de que salga el sol
            note: Es buena idea mantenerlas, pero la obligación ya terminó una hora antes.
          - text: Hasta que se apague el alumbrado público
            note: El plazo se mide por el sol, no por los faroles de cada comuna.
        explanation: El horario es simétrico. Deja fuera la media hora de claridad que sigue a la puesta de sol y la que precede a su salida.
      - variation: 3
        situation: true
        text: A las 11 de la mañana, un aguacero cae sobre las calles de Concepción y se ve muy poco. ¿Qué luces es obligatorio llevar?
        answer: Las bajas, igual que si fuera de noche
        wrong:
          - text: Las de emergencia, mientras se vea poco
            note: Esas advierten una pana o un peligro puntual. Para circular se exigen las bajas.
          - text: Ninguna, aunque se aconsejan las bajas
            note: Eso vale con buen tiempo. La mala visibilidad obliga a cualquier hora.
        explanation: El reloj no es el único criterio. Cada vez que cueste ver o ser visto, debes encenderlas.
  - id: c7-luces-de-dia
    title: Luces durante el día
    rule: De día y con buen tiempo, las luces son obligatorias en vías interurbanas y donde una señal las exija; en la ciudad son recomendables.
    source: pp. 110, 152
    page: encendido
    questions:
      - variation: 1
        situation: true
        text: Viajas de La Serena a Vallenar por la Ruta 5, a mediodía y con sol. ¿Tienes que llevar las luces encendidas?
        answer: Sí, en todo el trayecto
        wrong:
          - text: Sí, pero solo donde una señal lo pida
            note: En una vía interurbana la obligación existe aunque no haya señal.
          - text: No, mientras la visibilidad siga siendo buena
            note: Eso vale dentro de la ciudad, no entre ciudades.
        explanation: En vías interurbanas las luces van encendidas a toda hora. De día no son para ver, sino para que te vean desde lejos.
      - variation: 2
        situation: true
        text: A las tres de la tarde, con buen tiempo, pasas junto a esta señal. ¿Qué te pide?
        picture: sign-RO-9
        alt: Señal redonda de borde rojo con el dibujo de un foco y unos rayos
        answer: Circular con las luces encendidas
        wrong:
          - text: Circular con los focos apagados
            note: No lleva barra diagonal. El borde rojo, por sí solo, también se usa para dar órdenes.
          - text: Tener cuidado con los encandilamientos
            note: Una advertencia iría en un rombo amarillo. Esta señal es una orden.
        explanation: Es la señal reglamentaria Luces Encendidas. Obliga aunque sea de día y se vea bien.
      - variation: 3
        text: Paula maneja por Rancagua con las luces bajas encendidas, en una mañana de sol. ¿Cómo se califica lo que hace?
        answer: Es voluntario y aconsejable
        wrong:
          - text: Es obligatorio a esa hora
            note: De día y con buena visibilidad, la obligación rige en las vías interurbanas.
          - text: Es un uso indebido de las luces
            note: Nada impide llevar las bajas de día, y con ellas el auto se ve mejor.
        explanation: En la ciudad nadie la obliga a esa hora, pero con las bajas encendidas los peatones y otros conductores la perciben antes.
  - id: c7-luces-segun-via
    title: Qué luces usar en cada vía
    rule: De noche se circula con luces bajas en vías urbanas y con altas en vías rurales; nunca con las de estacionamiento.
    source: pp. 110, 113
    page: encendido
    questions:
      - variation: 1
        situation: true
        text: A las dos de la mañana vas por una avenida de Temuco con alumbrado público. No hay otros vehículos a la vista. ¿Puedes usar las luces altas?
        answer: No, ahí corresponden siempre las bajas
        wrong:
          - text: Sí, mientras no venga nadie de frente
            note: Ese criterio es el de los caminos rurales.
          - text: Sí, pero solo al llegar a cada esquina
            note: Las esquinas no son una excepción. Ahí toca mirar mejor, no alumbrar más.
        explanation: En una zona urbana con alumbrado no se llevan las altas, haya o no tránsito.
      - variation: 2
        situation: true
        text: Dejas atrás el último pueblo y sigues de noche por un camino rural recto. No tienes a nadie delante ni de frente. ¿Qué luces corresponden?
        answer: Las altas
        wrong:
          - text: Las bajas, como siempre
            note: Parece prudente, pero con las bajas descubres mucho más tarde a una persona o a un animal.
          - text: Las bajas con neblineros
            note: Los neblineros no dan el alcance que necesitas en un camino oscuro y despejado.
        explanation: En vías rurales se circula con las altas, que muestran a alguien de ropa oscura a 150 m en vez de 25 m.
      - variation: 3
        situation: true
        text: El sol acaba de ponerse y en la ciudad las luces todavía no son obligatorias. Quieres que te vean mejor. ¿Con cuáles puedes circular?
        answer: Con las bajas, igual que si ya hubiera caído la noche
        wrong:
          - text: Con las de estacionamiento, mientras quede claridad
            note: Es una costumbre extendida, pero tampoco a esa hora está permitido.
          - text: Con las de estacionamiento, si hay alumbrado público
            note: El alumbrado descarta las altas, pero no autoriza a circular con las de estacionamiento.
        explanation: Las de estacionamiento sirven para identificar un vehículo estacionado. Las bajas puedes encenderlas a cualquier hora.
