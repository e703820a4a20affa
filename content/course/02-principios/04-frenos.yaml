id: t2-frenos
title: Frenos
pages:
  - key: dos-frenos
    title: Dos frenos independientes
    body: |
      Todo auto tiene dos sistemas de frenos, y uno no depende del otro.

      | Freno | Actúa sobre | Sirve para |
      | --- | --- | --- |
      | De servicio (pedal) | Las cuatro ruedas | Reducir la velocidad y detenerse |
      | De mano | Por lo general, las traseras | Dejar inmóvil el auto estacionado |

      El **freno de servicio** suele ser hidráulico: un líquido lleva la fuerza de tu pie hasta las ruedas. En los autos antiguos había un solo circuito, y una cañería rota los dejaba sin frenos. Los modernos tienen **dos circuitos**: si uno falla, el otro conserva parte del frenado.

      El **freno de mano**, también llamado de estacionamiento o de emergencia, puede ser una palanca, un pedal o un botón. Está en buen estado si mantiene el auto quieto en una pendiente.

      ### El servofreno necesita el motor

      Muchos autos tienen **servofreno**, que multiplica la fuerza con que pisas. Funciona **solo con el motor en marcha**; no basta con dar contacto. Si te remolcan con el motor apagado, o si este se detiene en una bajada, los frenos siguen ahí, pero tendrás que **pisar mucho más fuerte**.
  - key: frenada-de-emergencia
    title: Frenar con ABS y sin ABS
    body: |
      La mejor frenada es la que se planifica: sueltas a tiempo el acelerador y casi no usas el pedal. Pero ante un imprevisto hay que frenar **con toda la fuerza desde el primer instante**.

      El peligro es que las ruedas se **bloqueen**, es decir, que dejen de girar y patinen. Entonces la frenada **se alarga** y el auto **no obedece al volante**: sigue derecho hacia el obstáculo.

      ![Con las ruedas girando, un auto frena y esquiva un obstáculo; con las ruedas bloqueadas, otro sigue derecho](c2-ruedas-bloqueadas)

      Lo que haces después depende de tus frenos, así que averigua cuáles tienes antes de partir.

      - **Con ABS**, o sistema antibloqueo: mantén el pedal **a fondo**, sin bombear. El sistema detecta el bloqueo y alivia un poco la presión por ti. Las ruedas siguen girando y puedes dirigir el auto mientras frenas.
      - **Sin ABS**: si las ruedas se bloquean, **alivia enseguida el pedal** para que vuelvan a girar.

      > Si el ABS falla, no te quedas sin frenos. Siguen funcionando como frenos convencionales, que sí pueden bloquearse.
  - key: revisar-frenos
    title: Lo que te dice el pedal
    body: |
      Los frenos casi siempre avisan antes de fallar. Un pedal sano se siente **rígido** y se afirma **antes de la mitad** de su recorrido hacia el piso.

      | Lo que notas | Causa probable |
      | --- | --- |
      | El pedal se siente elástico | Aire en el sistema |
      | Baja de a poco mientras lo pisas fuerte | Una fuga |
      | El auto se desvía al frenar fuerte | Frenos mal ajustados |

      ### El líquido de frenos

      A diferencia del combustible, este líquido **no se consume**. Si su nivel baja, hay un **defecto mecánico**: rellenar no lo resuelve, y con poco líquido puedes sufrir un siniestro. Busca grietas en las mangueras y manchas en el suelo, y ve al taller.

      Lo que sí le pasa es que **caduca**. Cuando se cumple el plazo del fabricante se cambia **completo**, aunque el nivel esté bien.

      Revisa también, cada cierto tiempo, los discos y las pastillas, sobre todo si oyes ruidos al frenar, y comprueba que enciendan las luces de freno.
  - key: testigos-y-humedad
    title: Testigos y frenos mojados
    body: |
      Los tres testigos de los frenos se parecen, porque todos parten de un círculo. Fíjate en lo que lleva adentro y a los lados.

      ![Los testigos del freno de mano, de las pastillas gastadas y de falla del ABS](c2-testigos-frenos)

      - **Freno de mano:** rojo, con un signo de exclamación. Si lo ves al partir, comprueba que lo soltaste del todo. Si aun así no se apaga, exige atención inmediata, como todo testigo rojo.
      - **Pastillas gastadas:** amarillo, con líneas entrecortadas a los lados.
      - **Falla del ABS:** amarillo, con esas tres letras. El auto frena, pero sin antibloqueo.

      ### Lo que ningún testigo avisa

      Unos frenos húmedos frenan menos, y no querrás descubrirlo frente a un paso de cebra. La solución es **frenar varias veces a baja velocidad**: así los pruebas, y el mismo roce los seca.

      Haz esa prueba:

      - Después de cruzar una calle inundada.
      - Después de lavar el auto.
      - Si estuvo guardado mucho tiempo.
      - Cuando hay temperaturas bajo cero.

      Dejarlo estacionado no reemplaza la prueba: la humedad puede quedarse en los tambores.
concepts:
  - id: c2-sistemas-de-freno
    title: Los dos sistemas de frenos
    rule: El freno de servicio actúa en las cuatro ruedas, hoy con dos circuitos. El de mano es independiente, suele actuar en las traseras e inmoviliza el auto estacionado.
    source: pp. 16-17
    page: dos-frenos
    questions:
      - variation: 1
        text: ¿Sobre qué ruedas actúan normalmente los frenos de un auto?
        answer: El de pedal, en las cuatro; el de mano, en las traseras
        wrong:
          - text: El de pedal, en las delanteras; el de mano, en las traseras
            note: El pedal frena las cuatro ruedas, no solo las de adelante.
          - text: El de pedal, en las cuatro; el de mano, en las delanteras
            note: El freno de mano suele bloquear las ruedas de atrás.
          - text: El de pedal, en las delanteras; el de mano, en las cuatro
            note: El que llega a las cuatro ruedas es el de pedal.
        explanation: El freno de servicio usa las cuatro ruedas para detener el auto. Al de mano le bastan dos para mantenerlo quieto.
      - variation: 2
        situation: true
        text: A tu auto, que es moderno, se le rompe una cañería del líquido de frenos. ¿Con qué frenado cuentas?
        answer: Con parte del freno de pedal y con el de mano
        wrong:
          - text: Solo con el freno de mano
            note: Eso ocurría en los autos antiguos, que tenían un solo circuito.
          - text: Con el mismo de antes gracias al servofreno
            note: El servofreno aumenta tu fuerza, pero no reemplaza el circuito perdido.
        explanation: Los autos modernos tienen dos circuitos, y si uno falla el otro mantiene algo de frenado. El freno de mano es un sistema aparte.
      - variation: 3
        situation: true
        text: En el taller te dicen que hay que reparar el «freno de servicio». ¿De cuál te hablan?
        answer: Del que usas para detenerte mientras circulas
        wrong:
          - text: Del que inmoviliza el auto estacionado
            note: Ese es el freno de estacionamiento, de mano o de emergencia.
          - text: Del que hace el motor en una marcha baja
            note: El motor retiene el auto, pero no es uno de sus dos sistemas de frenos.
        explanation: Freno de servicio es el nombre técnico del freno de pedal, el principal del vehículo.
  - id: c2-servofreno
    title: Servofreno
    rule: El servofreno aumenta la fuerza de frenado y funciona solo con el motor en marcha.
    source: p. 16
    page: dos-frenos
    questions:
      - variation: 1
        situation: true
        text: Quedaste en pana y te remolcan con el motor apagado. Tu auto tiene servofreno. ¿Cómo responderá el pedal de freno?
        answer: Frenará, pero tendré que pisarlo mucho más fuerte
        wrong:
          - text: No frenará, y tendré que usar el freno de mano
            note: Se pierde la ayuda del servofreno, no el freno mismo.
          - text: Frenará como siempre, si llevo el contacto dado
            note: El servofreno necesita el motor andando, y el contacto no basta.
        explanation: Sin el motor en marcha, el servofreno no multiplica tu fuerza. Todo el esfuerzo lo pone tu pierna.
      - variation: 2
        text: ¿Qué hace el servofreno?
        answer: Aumenta la fuerza con que frenas
        wrong:
          - text: Evita que las ruedas se bloqueen
            note: Esa es la función del ABS.
          - text: Frena si falla el circuito principal
            note: El respaldo ante una falla es el segundo circuito hidráulico.
        explanation: El servofreno aprovecha el motor para multiplicar la presión de tu pie sobre el pedal.
      - variation: 3
        situation: true
        text: Bajando un cerro de Valparaíso se te apaga el motor, y notas que el auto frena mucho menos con la misma pisada. ¿Por qué?
        answer: Porque dejó de actuar el servofreno
        wrong:
          - text: Porque dejó de actuar el ABS
            note: Sin ABS los frenos conservan su fuerza, y solo se pierde el antibloqueo.
          - text: Porque entró aire al circuito
            note: Que el motor se apague no mete aire en los frenos.
        explanation: El servofreno funciona únicamente con el motor en marcha. Si este se detiene, debes pisar con mucha más fuerza.
  - id: c2-abs
    title: Frenos ABS
    rule: Con ABS, mantén el pedal a fondo. El sistema evita el bloqueo y te deja dirigir el auto; si falla, los frenos siguen funcionando.
    source: p. 17
    page: frenada-de-emergencia
    questions:
      - variation: 1
        situation: true
        text: Un caballo se cruza en el camino y debes detenerte cuanto antes. Tu auto tiene ABS. ¿Cómo usas el pedal de freno?
        answer: Lo piso a fondo y no lo suelto
        wrong:
          - text: Lo piso y lo suelto varias veces
            note: Bombear interrumpe la frenada, y el ABS ya regula la presión por ti.
          - text: Lo piso de a poco
            note: Frenar de a poco regala metros, y el ABS ya evita el bloqueo.
        explanation: El ABS alivia la presión justo cuando una rueda se bloquea. Tu parte es mantener el pedal a fondo y dirigir.
      - variation: 2
        text: ¿Qué ventaja te da el ABS en una frenada de emergencia?
        answer: Mantienes el control de la dirección al frenar
        wrong:
          - text: Las ruedas dejan de girar en menos tiempo
            note: Es al revés, porque el ABS procura que las ruedas sigan girando.
          - text: El auto empieza a frenar antes de que reacciones
            note: El ABS no detecta obstáculos y actúa solo mientras pisas el freno.
        explanation: Una rueda que gira obedece al volante y una bloqueada no. Al evitar el bloqueo, el ABS te permite esquivar.
      - variation: 3
        situation: true
        text: Este testigo se queda encendido mientras conduces. ¿Cómo frenará tu auto?
        picture: c2-testigo-abs
        alt: Testigo amarillo con las letras ABS dentro de un círculo
        answer: Frenará sin la ayuda del antibloqueo
        wrong:
          - text: Frenará mejor gracias al antibloqueo
            note: El testigo amarillo avisa de una falla del sistema, no de que esté actuando.
          - text: Frenará solo con el freno de mano
            note: Una falla del ABS no anula el freno de pedal.
        explanation: El testigo indica un error en el ABS. Los frenos siguen funcionando, pero como frenos convencionales.
  - id: c2-ruedas-bloqueadas
    title: Frenada sin ABS
    rule: Las ruedas bloqueadas alargan la frenada e impiden dirigir. Sin ABS, frena con toda tu fuerza y alivia el pedal apenas se bloqueen.
    source: pp. 17, 24
    page: frenada-de-emergencia
    questions:
      - variation: 1
        situation: true
        text: Frenas de golpe en un auto sin ABS y sientes que las ruedas se arrastran por el pavimento. ¿Qué haces?
        answer: Reduzco enseguida la presión sobre el pedal
        wrong:
          - text: Mantengo el pedal a fondo hasta detenerme
            note: Eso sirve con ABS, pero sin él las ruedas seguirán patinando.
          - text: Ayudo a la frenada con el freno de mano
            note: El freno de mano bloquea aún más las ruedas traseras.
        explanation: Al aliviar el pedal, las ruedas vuelven a girar y recuperas el agarre y la dirección.
      - variation: 2
        situation: true
        text: Frenas con las ruedas bloqueadas y, sin soltar el pedal, giras el volante a la izquierda para esquivar una caja. ¿Qué trayectoria tiende a seguir tu auto?
        picture: c2-trayectorias-frenada
        alt: Tu auto frente a una caja; la flecha A se desvía a la izquierda, la B sigue recta y la C se desvía a la derecha
        answer: La trayectoria B
        wrong:
          - text: La trayectoria A
            note: Para que el auto obedezca al volante, las ruedas tienen que estar girando.
          - text: La trayectoria C
            note: El volante no actúa al revés, sino que deja de tener efecto.
        explanation: Una rueda bloqueada patina igual, apunte hacia donde apunte. El auto sigue derecho hasta que alivies el freno.
      - variation: 3
        text: En una emergencia, ¿cómo debe comenzar la frenada en un auto con frenos convencionales?
        answer: Con la mayor fuerza posible sobre el pedal
        wrong:
          - text: Con poca fuerza sobre el pedal
            note: Empezar suave desperdicia los metros en que el auto va más rápido.
          - text: Con una reducción de marcha antes de tocar el pedal
            note: Cambiar de marcha retrasa la frenada cuando no hay tiempo.
        explanation: Con ABS o sin él, una frenada de emergencia parte con toda la fuerza. El pedal se alivia únicamente si las ruedas se bloquean.
  - id: c2-sintomas-frenos
    title: Síntomas de frenos en mal estado
    rule: Un pedal elástico indica aire en el sistema; uno que se hunde, una fuga, y un auto que se desvía al frenar, frenos mal ajustados.
    source: p. 17
    page: revisar-frenos
    questions:
      - variation: 1
        situation: true
        text: Al frenar, el pedal se siente elástico, como si pisaras una esponja. ¿Qué es lo más probable?
        answer: Que haya entrado aire al sistema
        wrong:
          - text: Que el servofreno no esté actuando
            note: Sin servofreno hay que pisar más fuerte, pero el pedal no se vuelve elástico.
          - text: Que las pastillas estén gastadas
            note: Las pastillas gastadas se delatan con ruidos o con su testigo.
        explanation: El aire se comprime y el líquido no. Por eso, con aire en el circuito, el pedal cede en vez de afirmarse.
      - variation: 2
        situation: true
        text: Esperas la luz verde con el freno bien pisado y notas que el pedal va bajando lentamente hacia el piso. ¿Qué puede indicar?
        answer: Una fuga en el circuito de frenos
        wrong:
          - text: Un desgaste de las pastillas
            note: Las pastillas gastadas se delatan con ruidos o con su testigo.
          - text: La acción normal del ABS
            note: El ABS actúa cuando una rueda se bloquea en marcha, no con el auto detenido.
        explanation: En un circuito sellado, el pedal se queda firme. Si desciende, puede que el líquido se esté escapando por algún lado.
      - variation: 3
        situation: true
        text: Tu auto avanza derecho, pero cada vez que frenas fuerte se desvía hacia un costado. ¿Cuál es la causa probable?
        answer: Los frenos están mal ajustados
        wrong:
          - text: La dirección está desalineada
            note: En ese caso se iría de lado también sin frenar.
          - text: El líquido de frenos está vencido
            note: El líquido es el mismo para todas las ruedas y no explica que tire hacia un lado.
        explanation: Si los frenos no actúan parejo, un lado frena más que el otro y arrastra el auto. Hay que llevarlo al taller.
  - id: c2-liquido-frenos
    title: Líquido de frenos
    rule: El líquido de frenos no se consume, así que un nivel que baja indica un defecto. Cuando caduca, se cambia completo.
    source: p. 17
    page: revisar-frenos
    questions:
      - variation: 1
        situation: true
        text: Revisas el líquido de frenos y está bastante más bajo que el mes pasado. ¿Cómo lo interpretas?
        answer: Como señal de un defecto mecánico
        wrong:
          - text: Como el consumo propio de frenar mucho
            note: Este líquido transmite presión y no se gasta al usarlo.
          - text: Como señal de que ya caducó
            note: El vencimiento depende del plazo del fabricante y no baja el nivel.
        explanation: El líquido de frenos trabaja en un circuito cerrado. Si disminuye, algo anda mal, y rellenar no lo arregla.
      - variation: 2
        situation: true
        text: Se cumplió el plazo que el fabricante fija para el líquido de frenos, pero el nivel está bien y el auto frena normal. ¿Qué corresponde?
        answer: Cambiar todo el contenido
        wrong:
          - text: Renovar solo el del depósito
            note: El líquido vencido seguiría en las cañerías.
          - text: Controlarlo seguido y cambiarlo cuando baje
            note: El nivel no baja con el uso, así que no dice nada del vencimiento.
        explanation: El líquido de frenos caduca aunque no se consuma. Cumplido el plazo, se reemplaza entero.
      - variation: 3
        situation: true
        text: Cada dos semanas, Inés rellena el líquido de frenos. Bajo su auto, junto a una rueda, suele quedar una mancha. ¿Qué debe pedir primero en el taller?
        answer: Que revisen el estado de las mangueras
        wrong:
          - text: Que cambien todo el líquido
            note: Eso se hace cuando caduca; el nuevo se perdería por el mismo lugar.
          - text: Que saquen el aire del circuito
            note: Sacar el aire afirma un pedal elástico, pero no detiene una fuga.
        explanation: Un nivel que baja y manchas en el suelo apuntan a una fuga, como la de una manguera agrietada. Con poco líquido, los frenos pueden fallar.
  - id: c2-testigos-frenos
    title: Testigos de los frenos
    rule: El círculo rojo con un signo de exclamación es el testigo del freno de mano; el amarillo entre líneas entrecortadas, el de pastillas gastadas.
    source: pp. 16, 19, 21
    page: testigos-y-humedad
    questions:
      - variation: 1
        situation: true
        text: Sales de un estacionamiento y este testigo sigue encendido. ¿Qué compruebas primero?
        picture: c2-testigo-freno-de-mano
        alt: Testigo rojo con un signo de exclamación dentro de un círculo, entre dos arcos
        answer: Que el freno de mano esté suelto
        wrong:
          - text: Que los neumáticos tengan aire
            note: El testigo de los neumáticos tiene forma de herradura, abierta por arriba.
          - text: Que las puertas estén cerradas
            note: Un círculo entre dos arcos se refiere a los frenos.
        explanation: Es el testigo del freno de mano. Si no se apaga al partir, lo primero es ver si quedó puesto.
      - variation: 2
        situation: true
        text: Aparece este testigo en tu tablero. ¿Qué pides que revisen en el taller?
        picture: c2-testigo-pastillas
        alt: Testigo amarillo con un círculo vacío entre dos arcos entrecortados
        answer: Las pastillas de freno
        wrong:
          - text: Las ampolletas exteriores
            note: La avería de luces se muestra con una ampolleta y un signo de exclamación.
          - text: El balanceo de las ruedas
            note: El desbalanceo se nota por vibraciones, no por este testigo.
        explanation: El círculo representa el freno y las líneas entrecortadas, unas pastillas desgastadas.
      - variation: 3
        text: Estos tres testigos llevan un signo de exclamación. ¿Cuál corresponde a los frenos?
        picture: c2-testigos-exclamacion
        alt: El testigo A tiene forma de herradura, el B es un círculo entre dos arcos y el C es una figura redondeada con rayos
        answer: El testigo B
        wrong:
          - text: El testigo A
            note: Esa herradura es un neumático visto en corte, y avisa de su presión.
          - text: El testigo C
            note: Esa ampolleta avisa de una avería en las luces exteriores.
        explanation: Los testigos de los frenos comparten un dibujo, el círculo entre dos arcos. Con el signo de exclamación, es el del freno de mano.
  - id: c2-frenos-humedos
    title: Prueba de frenos
    rule: Tras cruzar agua, lavar el auto o tenerlo mucho tiempo guardado, y con temperaturas bajo cero, prueba los frenos frenando a baja velocidad.
    source: pp. 16-17
    page: testigos-y-humedad
    questions:
      - variation: 1
        situation: true
        text: Acabas de cruzar un paso bajo nivel inundado. ¿Qué haces con los frenos?
        answer: Los aplico varias veces mientras avanzo despacio
        wrong:
          - text: Evito usarlos durante unas cuadras
            note: Seguirían húmedos justo cuando los necesites.
          - text: Los dejo escurrir unos minutos con el auto estacionado
            note: Con el auto quieto, la humedad se queda en los tambores.
        explanation: El roce de la frenada elimina la humedad. A baja velocidad, además, compruebas sin riesgo cómo responden.
      - variation: 2
        text: ¿En cuál de estos casos se recomienda hacer una prueba de frenado a baja velocidad?
        answer: Al salir de un lavado de autos
        wrong:
          - text: Al partir en un día muy caluroso
            note: La prueba se aconseja con temperaturas bajo cero, no con calor.
          - text: Al salir de un taco prolongado
            note: En el taco los has usado todo el rato, y ya sabes cómo responden.
        explanation: El lavado deja agua en los frenos, igual que una calle inundada, y con humedad frenan menos.
      - variation: 3
        situation: true
        text: Sara saca un auto que pasó todo el invierno guardado en Valdivia. En la primera cuadra avanza lento y frena varias veces. ¿Para qué le sirve?
        answer: Para comprobar los frenos y quitarles la humedad
        wrong:
          - text: Para sacar el aire que haya entrado a los frenos
            note: El aire no sale del circuito por frenar, y eso se repara en el taller.
          - text: Para recuperar el nivel del líquido de frenos
            note: Frenar no repone líquido, y si falta es porque hay un defecto.
        explanation: Tras mucho tiempo sin uso, los frenos pueden estar húmedos o responder mal. Es mejor averiguarlo a baja velocidad.
