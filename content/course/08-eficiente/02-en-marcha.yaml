id: t8-en-marcha
title: Ahorrar en el camino
pages:
  - key: pie-suave
    title: Pie suave, marcha alta
    body: |
      **Enciende el motor sin tocar el acelerador**, también en una mañana fría. En un auto moderno, la electrónica decide cuánto combustible hace falta para partir. Pisar el pedal solo lo derrocha.

      Después, **gana velocidad de a poco**. Acelerar a fondo dispara el consumo, aunque dure pocos segundos.

      Cuanto más rápido gira el motor, más gasta. Para llevarlo a **bajas revoluciones**, usa la **marcha más alta** en que vaya cómodo. A 70 km/h puedes ir en cuarta o en quinta: elige la quinta.

      ![Dos tacómetros a 70 km/h. En cuarta la aguja marca más revoluciones que en quinta](c8-marchas)

      ### ¿Y si es automático?

      La caja elige por ti, pero lee tu pie. Si aceleras con suavidad, pasa pronto a la marcha más alta posible. Si pisas a fondo, entiende que quieres potencia, **baja de marcha** y el consumo sube.

      > Escucha tu auto: si vas a velocidad pareja y el motor suena fuerte, te está pidiendo un cambio más.
  - key: velocidad-y-distancia
    title: Sin apuro y con espacio
    body: |
      Que una carretera permita 120 km/h no significa que sea la velocidad más económica. A velocidades altas el rendimiento cae **un 10% o más**.

      En un viaje muy largo, el tiempo ganado podría justificar ir a la máxima. En uno de **menos de 100 km**, ganas muy poco. Mira lo que tardas en recorrer 60 km:

      | Velocidad | Tiempo |
      | --- | --- |
      | 100 km/h | 36 minutos |
      | 120 km/h | 30 minutos |

      ### La distancia también ahorra

      Si vas pegado a otro vehículo, copias cada uno de sus frenazos y luego tienes que **volver a acelerar**. Eso gasta combustible y desgasta el auto. Con más espacio, muchas veces basta con soltar el acelerador.

      ¿Cuánto espacio? **Igual o mayor que la distancia de seguridad**, nunca menor. Depende de tu velocidad, del tránsito, del **peso que llevas** y de cuánto puede frenar tu auto, según el estado de los neumáticos, los frenos y la calzada.
  - key: detenerse
    title: Frenar sin gastar
    body: |
      Ves una luz roja o un PARE a una cuadra. Si sigues acelerando para frenar al final, no ganas ni un segundo: igual tendrás que parar.

      ![Un auto lejos de una luz roja: primero suelta el pedal, luego rueda con el cambio puesto y al final reduce y frena](c8-frenar-antes)

      1. **Suelta el acelerador** apenas sepas que vas a detenerte.
      2. **Deja el cambio puesto**, sin pisar el embrague ni pasar a neutro.
      3. Si necesitas perder velocidad más rápido, **baja las marchas de una en una**, y termina con el freno.

      Con el cambio puesto y el pedal suelto, son las ruedas las que hacen girar el motor y **la inyección de combustible se corta**. Además, el motor ayuda a frenar. En neutro pierdes las dos ventajas, porque necesita combustible para no apagarse.

      ### Si la espera es larga

      En una detención de **más de un minuto**, como ante un banderero o un siniestro, sale más barato **apagar el motor** y volver a encenderlo. En un semáforo no conviene: la luz roja suele durar menos que eso.
  - key: seguridad-primero
    title: Primero, la seguridad
    body: |
      ¿Notaste que los consejos para ahorrar se parecen a los consejos para no chocar? No es casualidad: **la conducción segura es la base de la eficiente**. Quien mira lejos, guarda distancia y frena con tiempo logra las dos cosas.

      A veces, sin embargo, hay que elegir. En un **adelantamiento** o una **emergencia**, manda la seguridad: si necesitas bajar un cambio y acelerar con fuerza, hazlo, gaste lo que gaste. Lo eficiente se decide antes, al adelantar solo cuando tienes tanto espacio que no hará falta forzar el motor.

      Tu estado también se nota en el estanque:

      - Con **cansancio** o poca atención, pasas los cambios tarde y frenas mal.
      - Con **estrés o frustración**, manejas de forma más agresiva y olvidas todas estas técnicas.

      En ambos casos suben juntos el consumo y el riesgo. Si el estrés es fuerte, mejor no conduzcas.

      > Ningún litro ahorrado vale un segundo de más en la pista contraria.
concepts:
  - id: c8-acelerador
    title: El uso del acelerador
    rule: Enciende el motor sin pisar el acelerador y gana velocidad de a poco, sin acelerar a fondo.
    source: pp. 130-131
    page: pie-suave
    questions:
      - variation: 1
        situation: true
        text: Es una mañana helada en Coyhaique y vas a encender tu auto, un modelo reciente. ¿Qué haces con el acelerador?
        answer: Evitas tocarlo
        wrong:
          - text: Lo pisas suavemente hasta que parta
            note: Aunque sea suave, agrega un combustible que el motor no necesita.
          - text: Lo bombeas un par de veces antes de partir
            note: Es una costumbre de los autos antiguos; hoy la partida se regula sola.
        explanation: El sistema electrónico dosifica el combustible de la partida. Pisar el pedal no ayuda y aumenta el consumo.
      - variation: 2
        situation: true
        text: Te dan luz verde en una avenida despejada y quieres llegar a 50 km/h gastando lo menos posible. ¿Cómo aceleras?
        answer: Con suavidad, subiendo pronto de marcha
        wrong:
          - text: A fondo, hasta llegar a la marcha alta
            note: Aunque sea breve, el pedal a fondo consume mucho más.
          - text: Con suavidad, sin pasar de segunda
            note: El pie va bien, pero en una marcha baja el motor gira más rápido y gasta más.
        explanation: El consumo se dispara con el pedal a fondo y con las revoluciones altas. Una aceleración gradual te lleva a la misma velocidad con menos combustible.
      - variation: 3
        text: Paula tiene un auto automático y suele pisar el acelerador a fondo, porque «la caja se encarga de ahorrar». ¿Qué hace la caja en realidad?
        answer: Elige marchas más bajas, y el consumo sube
        wrong:
          - text: Elige marchas más altas, y el consumo sube
            note: Las marchas altas ahorran, y la caja las elige cuando se acelera con suavidad.
          - text: Limita la potencia, y el consumo se mantiene
            note: La caja no corrige el pie; entrega la potencia que se le pide.
        explanation: El pedal a fondo es una orden de potencia. La caja responde bajando de marcha, con más revoluciones y más gasto.
  - id: c8-marchas
    title: Marchas y revoluciones
    rule: El motor gasta menos a bajas revoluciones, así que prefiere las marchas altas. A 70 km/h, mejor quinta que cuarta.
    source: p. 131
    page: pie-suave
    questions:
      - variation: 1
        situation: true
        text: Vas a 70 km/h constantes por un camino plano, en un auto mecánico de cinco cambios. ¿En qué marcha rinde más?
        answer: En quinta
        wrong:
          - text: En cuarta
            note: Se puede, pero el motor gira más rápido de lo necesario.
          - text: En tercera
            note: Da más fuerza, a costa de muchas más revoluciones y más consumo.
        explanation: A igual velocidad, la marcha más alta hace girar el motor más lento, y por eso gasta menos.
      - variation: 2
        text: Dos autos iguales van a la misma velocidad por un camino plano. Estos son sus tacómetros. ¿Qué puedes concluir del auto A?
        picture: c8-dos-tacometros
        alt: El tacómetro del auto A marca 2.000 revoluciones por minuto y el del auto B marca 4.000
        answer: Va en una marcha más alta y gasta menos
        wrong:
          - text: Va en una marcha más baja y gasta menos
            note: En una marcha más baja tendría más revoluciones, no menos.
          - text: Va en una marcha más alta y gasta más
            note: Con menos revoluciones el motor consume menos.
        explanation: Lograr la misma velocidad con menos revoluciones significa ir en un cambio más alto. Ahí está el mejor rendimiento.
      - variation: 3
        situation: true
        text: Tu hermano recorre toda la costanera en segunda, a 45 km/h, «para que el motor vaya liviano y gaste poco». ¿Qué le aconsejas?
        answer: Pasar a tercera o a cuarta, a la misma velocidad
        wrong:
          - text: Seguir así, y usar los cambios altos en carretera
            note: Las marchas altas también ahorran en la ciudad, cuando la velocidad lo permite.
          - text: Seguir en segunda, con el pie más parejo
            note: Por parejo que vaya, en segunda el motor gira más rápido de lo necesario.
        explanation: Las marchas bajas son las que más consumen. En tercera o cuarta iría igual de rápido con el motor más descansado.
  - id: c8-velocidad
    title: Velocidad y consumo
    rule: A velocidades altas el rendimiento cae un 10% o más, y en viajes de menos de 100 km el tiempo que se gana es muy poco.
    source: p. 131
    page: velocidad-y-distancia
    questions:
      - variation: 1
        situation: true
        text: Te quedan 60 km de autopista hasta Rancagua. Si vas a 120 km/h en vez de a 100, ¿qué consigues?
        answer: Llegar 6 minutos antes, gastando bastante más
        wrong:
          - text: Llegar 20 minutos antes, gastando bastante más
            note: Se siente así, pero el viaje baja apenas de 36 a 30 minutos.
          - text: Llegar 6 minutos antes, gastando lo mismo
            note: La distancia es la misma, pero a más velocidad cada kilómetro consume más.
        explanation: En un tramo corto, la velocidad alta compra muy pocos minutos y los cobra con un 10% o más de rendimiento.
      - variation: 2
        text: Un conductor sostiene que a 120 km/h ahorra bencina, porque así el motor pasa menos tiempo encendido. ¿Qué ocurre con su rendimiento?
        answer: Empeora un 10% o más
        wrong:
          - text: Se mantiene, si va en quinta
            note: La marcha alta ayuda, pero no anula el gasto de ir tan rápido.
          - text: Empeora un 3% o menos
            note: La pérdida es bastante mayor, del orden de un 10% o más.
        explanation: A alta velocidad el motor debe vencer mucha más resistencia. Los minutos que se ahorra no compensan ese esfuerzo.
      - variation: 3
        situation: true
        text: Piensas en el gasto y en el tiempo de tres viajes por autopista. ¿En cuál podría justificarse ir a la máxima permitida?
        answer: En uno de 500 km
        wrong:
          - text: En uno de 30 km
            note: Rindes igual de mal y ganas apenas un par de minutos.
          - text: En uno de 80 km
            note: Bajo los 100 km la ganancia de tiempo sigue siendo muy pequeña.
        explanation: El mayor consumo se paga en cualquier viaje, pero el tiempo ganado recién se nota en las distancias grandes.
  - id: c8-distancia
    title: Distancia y consumo
    rule: Una distancia igual o mayor que la de seguridad ahorra combustible, porque te evita frenar y volver a acelerar a cada rato.
    source: pp. 131-132
    page: velocidad-y-distancia
    questions:
      - variation: 1
        text: ¿Por qué se gasta menos combustible al dejar más espacio con el vehículo de adelante?
        answer: Porque hay que volver a acelerar menos veces
        wrong:
          - text: Porque se puede rodar más en neutro
            note: En neutro el motor sigue consumiendo; el ahorro viene de un ritmo parejo.
          - text: Porque se evita su turbulencia
            note: Lo que gasta al ir cerca es frenar y acelerar todo el tiempo.
        explanation: Cada frenada bota una energía que después repones con combustible. El espacio te deja absorber los cambios de ritmo sin frenar.
      - variation: 2
        situation: true
        text: En Américo Vespucio, el auto que sigues acelera y frena a cada rato. ¿Cómo gastas menos?
        answer: Te quedas más atrás y regulas soltando el acelerador
        wrong:
          - text: Copias su ritmo y conservas siempre el mismo espacio
            note: Así repites cada una de sus frenadas y aceleraciones.
          - text: Pones neutro cada vez que él empieza a frenar
            note: En neutro el motor sigue consumiendo y deja de retener el auto.
        explanation: Con más espacio, sus frenazos se vuelven pequeños ajustes tuyos. Basta con levantar el pie y dejar el cambio puesto.
      - variation: 3
        situation: true
        text: Sales de vacaciones y quieres manejar con eficiencia por la autopista. Comparada con la distancia de seguridad, ¿cuál dejas con el de adelante?
        answer: Una igual o mayor, según la carga y el tránsito
        wrong:
          - text: Una del doble, sean cuales sean las condiciones
            note: No hay un múltiplo fijo; cuentan la velocidad, el tránsito, el peso y la capacidad de frenado.
          - text: Una algo menor, al abrigo del viento
            note: Tan cerca arriesgas un choque y repites cada una de sus frenadas.
        explanation: La distancia de seguridad es el mínimo. Con el auto cargado o mucho tránsito, más espacio te da seguridad y ahorro a la vez.
  - id: c8-frenado-anticipado
    title: Llegar a una detención
    rule: Ante una detención, suelta el acelerador temprano y deja el cambio puesto. Así se corta la inyección y el motor ayuda a frenar.
    source: pp. 132-133
    page: detenerse
    questions:
      - variation: 1
        situation: true
        text: Vas en cuarta y, a una cuadra, el semáforo cambia a rojo. Sueltas el acelerador. ¿Cómo gastas menos en ese tramo?
        answer: Rodando con el cambio enganchado
        wrong:
          - text: Rodando con la palanca en neutro
            note: En neutro el motor necesita combustible para seguir girando.
          - text: Rodando con el embrague pisado
            note: Es igual que ir en neutro; el motor queda suelto y sigue consumiendo.
        explanation: Con el cambio puesto, las ruedas mueven el motor y la inyección se corta. Además, el motor te ayuda a frenar.
      - variation: 2
        text: Un auto pierde velocidad en tercera, sin que se pise ningún pedal. ¿Cuánto combustible recibe su motor en ese momento?
        answer: Nada, porque la inyección se corta
        wrong:
          - text: Lo mismo que detenido en neutro
            note: En neutro hace falta combustible; aquí son las ruedas las que hacen girar el motor.
          - text: Bastante, porque va a más revoluciones
            note: Esas revoluciones vienen del impulso del auto, no de quemar combustible.
        explanation: Mientras el impulso del auto hace girar el motor, no se inyecta combustible. Cuanto antes sueltes el pedal, más metros recorres gratis.
      - variation: 3
        situation: true
        text: Te acercas a un PARE en quinta, ya sin acelerar, y necesitas perder velocidad un poco más rápido. ¿Cómo usas la caja?
        answer: Bajas los cambios de uno en uno
        wrong:
          - text: Pasas directo de quinta a segunda
            note: El salto provoca un tirón y fuerza el motor; se reduce marcha por marcha.
          - text: Pones neutro y frenas con suavidad
            note: Pierdes el corte de inyección y la ayuda del motor para frenar.
        explanation: Cada marcha más baja retiene un poco más el auto, y mientras haya un cambio puesto sigues ahorrando.
  - id: c8-apagar-motor
    title: El motor en las esperas
    rule: Apaga el motor si la detención durará más de un minuto. En un semáforo común no conviene, porque la luz roja suele durar menos.
    source: p. 133
    page: detenerse
    questions:
      - variation: 1
        text: ¿A partir de cuánto tiempo detenido sale más barato apagar el motor y volver a encenderlo?
        answer: De 1 minuto
        wrong:
          - text: De 15 segundos
            note: En una pausa tan corta, la regla es dejarlo encendido.
          - text: De 5 minutos
            note: Encender gasta mucho menos de lo que se cree; no hace falta esperar tanto.
        explanation: Un motor en marcha consume aunque el auto no avance. Pasado el minuto, esa espera cuesta más que una nueva partida.
      - variation: 2
        situation: true
        text: En la Carretera Austral, un banderero te avisa que la espera será de unos tres minutos. ¿Qué es lo más económico?
        answer: Apagar el motor mientras estés detenido
        wrong:
          - text: Dejar el motor andando en neutro
            note: Una partida gasta menos que tres minutos de motor encendido.
          - text: Esperar en primera con el embrague pisado
            note: Con el auto detenido, el motor consume igual aunque haya un cambio puesto.
        explanation: Tres minutos superan de sobra el minuto a partir del cual conviene apagar.
      - variation: 3
        situation: true
        text: Para ahorrar, tu compañera gira la llave y apaga el motor en cada luz roja. ¿Le conviene?
        answer: No, porque esas esperas suelen ser muy cortas
        wrong:
          - text: Sí, porque un motor apagado siempre ahorra
            note: El ahorro aparece en detenciones de más de un minuto.
          - text: Sí, una vez que el motor ya está caliente
            note: Lo que decide no es la temperatura, sino cuánto dura la detención.
        explanation: Una luz roja dura, en general, menos de un minuto. Apagar se reserva para las esperas largas.
  - id: c8-seguridad-primero
    title: Seguridad y ahorro
    rule: La conducción segura es la base de la eficiente. Si hay que elegir, como al adelantar o en una emergencia, manda la seguridad.
    source: pp. 133-134
    page: seguridad-primero
    questions:
      - variation: 1
        situation: true
        text: Adelantas a un camión en quinta, muy por debajo de la máxima. Ya vas junto a su cabina, pero al auto le falta fuerza y la maniobra se alarga. ¿Qué haces?
        answer: Bajas un cambio y aceleras con fuerza
        wrong:
          - text: Sigues en quinta y aceleras de forma gradual
            note: Es lo que ahorra, pero te deja más tiempo en la pista contraria.
          - text: Sigues en quinta y conservas el ritmo
            note: Cuidar el motor no justifica alargar un adelantamiento.
        explanation: En un adelantamiento o una emergencia puedes dejar de lado los consejos de ahorro. Lo urgente es volver a tu pista.
      - variation: 2
        text: ¿Cómo se relacionan la conducción segura y la conducción eficiente?
        answer: La segura es la base de la eficiente
        wrong:
          - text: La eficiente es la base de la segura
            note: Es al revés; si hay que elegir, la seguridad va primero.
          - text: Lo que gana una lo pierde la otra
            note: Casi siempre van juntas, porque anticiparse y guardar distancia también ahorra.
        explanation: Mirar lejos, dejar espacio y frenar con tiempo son hábitos de seguridad. El menor consumo viene como consecuencia.
      - variation: 3
        situation: true
        text: Tras una semana de mucho estrés, notas que gastaste más bencina en los mismos recorridos. ¿Qué cambio en tu manejo lo explica?
        answer: Condujiste de forma más agresiva
        wrong:
          - text: Pasaste antes a las marchas altas
            note: Subir pronto de marcha baja las revoluciones y ahorra combustible.
          - text: Dejaste demasiada distancia con el resto
            note: Más distancia evita frenar y volver a acelerar, así que ahorra.
        explanation: El estrés lleva a tomar más riesgos y a olvidar las buenas técnicas. El consumo y el peligro suben juntos.
