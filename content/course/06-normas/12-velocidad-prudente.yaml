id: t6-velocidad-prudente
title: Velocidad prudente
pages:
  - key: razonable
    title: El límite es un techo
    body: |
      Ir bajo el límite no basta. Tu velocidad debe ser además **razonable y prudente**, y eso tiene una prueba concreta:

      > Si ahora mismo apareciera un obstáculo, ¿podrías mantener el control y **detenerte dentro del tramo que alcanzas a ver**?

      A 100 km/h, sobre un pavimento bueno y seco, necesitas unos **80 metros** para detenerte. Si ves menos que eso, vas demasiado rápido aunque la señal diga 100.

      La respuesta cambia con el clima, el tránsito, la carga y otras cosas menos evidentes:

      - **El suelo.** En ripio la frenada es mucho más larga que en asfalto, y el asfalto mojado resbala más que el seco.
      - **La luz.** En una calle arbolada, un día de sol, el paso continuo de luz a sombra esconde a las personas y confunde las distancias.
      - **El auto.** Uno prestado o arrendado no responde como el tuyo. Tómalo con calma.
      - **Tú.** Casi todos creemos manejar mejor de lo que manejamos. En muchos siniestros de carretera participa un solo vehículo.

      Tampoco te fíes de tu sensación: después de un rato rápido, 50 km/h parecen casi nada. Créele al velocímetro.
  - key: reducir
    title: Dónde es obligatorio reducir
    body: |
      Hay situaciones en que bajar la velocidad es una obligación, aunque ninguna señal lo pida y ya vayas bajo el límite.

      **Porque ves poco**

      - Al acercarte a una curva o a la cima de una cuesta.
      - Con mal tiempo, poca luz o riesgo de encandilarte.

      **Porque el camino perdona poco**

      - Si es angosto, sinuoso o está resbaladizo.
      - Donde hay trabajos o acaba de ocurrir un siniestro.

      **Porque alguien puede cruzarse**

      - En zonas muy pobladas.
      - Cerca de niñas y niños, sobre todo junto a plazas y juegos.
      - Cerca de animales que andan por el camino. No les toques la bocina.
      - Junto a un bus o a un furgón escolar que toma o deja pasajeros. Ante el furgón, detente si es necesario.

      ### Una curva, en tres tiempos

      ![Rombo amarillo con una flecha que dobla en ángulo recto a la derecha](sign-PG-2a)

      Mira lejos para descubrirla a tiempo. Esta señal anuncia una cerrada.

      1. **Antes:** haz toda la reducción mientras el auto va derecho.
      2. **Durante:** mantén el motor tirando suavemente. No dejes que el auto ruede por inercia, en neutro o con el embrague pisado.
      3. **Al salir:** acelera de a poco.
  - key: defensiva
    title: Conducir a la defensiva
    body: |
      Conducir a la defensiva es contar con que algo va a salir mal y dejar margen para eso. Se resume en unos pocos hábitos:

      - **Desconfiar.** No des por hecho que los demás te vieron o que cumplirán las normas.
      - **Mirar primero** y moverte después.
      - **Planificar** cada maniobra y frenar con tiempo.
      - **Guardar distancia.**

      ### Lo que todavía no ves

      Detrás de un auto estacionado, de un arbusto o de la próxima curva puede haber alguien. No esperes a tener un indicio: elige una velocidad que te deje **detenerte si aparece**. Imaginar esos peligros ocultos es una habilidad, y se entrena en cada viaje.

      ### Tu velocidad también comunica

      Cuando te toque ceder el paso, **reduce desde lejos**. Así el otro entiende que lo vas a dejar pasar. Si llegas rápido y frenas al final, lo obligas a dudar o a frenar también.

      Y cuando la preferencia sea tuya, pero la situación se vea riesgosa, acércate tan despacio como para poder **cederla de todos modos**.
concepts:
  - id: c6-velocidad-razonable
    title: Velocidad razonable y prudente
    rule: Una velocidad es razonable y prudente si te deja controlar el vehículo y detenerlo dentro de la distancia que alcanzas a ver.
    source: p. 96
    page: razonable
    doublePoint: true
    questions:
      - variation: 1
        text: ¿Qué define a una velocidad «razonable y prudente»?
        answer: Que permite detenerse en el tramo visible
        wrong:
          - text: Que queda al menos 10 km/h bajo el límite
            note: Un margen fijo puede ser insuficiente ante una curva ciega o con lluvia.
          - text: Que permite ir a tres segundos del de adelante
            note: Esa regla mide la separación, y puedes cumplirla yendo demasiado rápido para lo que ves.
        explanation: No es una cifra. Depende de que puedas dominar el auto y parar ante un imprevisto dentro de lo que ves.
      - variation: 2
        situation: true
        text: Vas a 100 km/h, la máxima de ese camino, con el pavimento seco. Unas lomas te dejan ver unos 60 m hacia adelante. ¿Podrías parar ante un obstáculo?
        answer: No, necesitaría unos 80 m
        wrong:
          - text: Sí, me bastarían unos 50 m
            note: A 100 km/h, entre reaccionar y frenar se van cerca de 80 m.
          - text: No, necesitaría unos 200 m
            note: No alcanzas, pero la cifra es exagerada para un pavimento bueno y seco.
        explanation: Tu detención es más larga que tu visibilidad. Vas dentro del límite, pero no a una velocidad prudente.
      - variation: 3
        text: Carla va a 70 km/h donde la máxima es 100. Tras un recodo sin visibilidad ni señales hay un tractor detenido, y no alcanza a parar. ¿Qué velocidad le exigía ahí la norma?
        answer: Una que le permitiera parar en lo que veía
        wrong:
          - text: Una que no superara la mitad de la máxima
            note: No hay una fracción fija; la velocidad depende de cuánto camino se ve.
          - text: Cualquiera que le permitiera doblar por su pista
            note: No basta con dominar la curva; también debía poder detenerse ante un imprevisto.
        explanation: El límite es un techo y no una garantía. Donde se ve poco, la velocidad correcta puede ser muy inferior.
  - id: c6-adaptar-velocidad
    title: Velocidad según las condiciones
    rule: Adapta la velocidad al suelo, a la luz y al vehículo; el ripio, las sombras cambiantes o un auto desconocido piden ir más lento.
    source: pp. 97-98
    page: razonable
    doublePoint: true
    questions:
      - variation: 1
        situation: true
        text: En la Carretera Austral se acaba el asfalto y empieza un tramo de ripio seco y parejo. Si mantienes la velocidad, ¿qué pasa con tu distancia de frenado?
        answer: Se alarga mucho
        wrong:
          - text: Se acorta, por lo áspero del suelo
            note: Las piedras sueltas ruedan bajo el neumático en vez de sujetarlo.
          - text: Se alarga solo si llueve
            note: El ripio agarra menos que el asfalto incluso estando seco.
        explanation: Sobre material suelto el neumático tiene poco de qué afirmarse. Para parar en los mismos metros debes ir más lento.
      - variation: 2
        situation: true
        text: En un mediodía de verano entras a una calle con grandes árboles, que manchan de sol y sombra el pavimento seco. ¿Por qué debes ir más lento?
        answer: Porque cuesta distinguir a la gente y calcular distancias
        wrong:
          - text: Porque el asfalto frío agarra bastante menos
            note: En verano y en seco, la sombra no le quita adherencia.
          - text: Porque en esas calles el límite baja a 30 km/h
            note: Los árboles no cambian el límite, sino lo que logras ver.
        explanation: Tus ojos no alcanzan a adaptarse a cada cambio de luz, y un peatón en la sombra puede pasar inadvertido.
      - variation: 3
        text: Muchos siniestros de carretera ocurren sin que participe otro vehículo ni un peatón. ¿Qué error suele haber detrás?
        answer: Sobrestimar la propia habilidad
        wrong:
          - text: Salir de viaje sin revisar los frenos ni la dirección
            note: La falla mecánica no es la explicación habitual, sino el exceso de confianza.
          - text: Ir demasiado cerca del borde derecho
            note: Mantenerse a la derecha es lo correcto en una carretera.
        explanation: Gran parte de las personas se cree más hábil de lo que es, y elige una velocidad que supera su capacidad.
  - id: c6-reduccion-obligatoria
    title: Cuándo es obligatorio reducir
    rule: Aunque vayas bajo el límite, debes reducir ante cimas, curvas, animales, niñas y niños, trabajos y vehículos que toman o dejan pasajeros.
    source: pp. 87, 96-97
    page: reducir
    doublePoint: true
    questions:
      - variation: 1
        situation: true
        text: Más adelante, un furgón escolar está detenido junto a la cuneta, dejando a unos niños. ¿Qué te exige la norma?
        answer: Reducir y, si hace falta, detenerme
        wrong:
          - text: Detenerme siempre, hasta que vuelva a partir
            note: Así es en otros países. En Chile reduces, y te detienes cuando es necesario.
          - text: Pasar a 1,5 m, sin superar los 50 km/h
            note: La separación no reemplaza la obligación de bajar la velocidad.
        explanation: Un niño puede cruzar por delante o por detrás del furgón. Debes pasar tan lento como para parar al instante.
      - variation: 2
        situation: true
        text: Recorres una cuesta recta, ancha y seca, a menos del límite y sin señales. ¿En qué punto es obligatorio reducir la velocidad?
        answer: Al acercarme a la cima
        wrong:
          - text: Al empezar la subida
            note: Ahí todavía ves un buen tramo de camino.
          - text: En ninguno, si voy bajo el límite
            note: Hay lugares donde se debe reducir aunque respetes el límite, y la cima es uno.
        explanation: La cima esconde lo que hay al otro lado, desde un vehículo detenido hasta alguien que viene adelantando.
      - variation: 3
        situation: true
        text: En Chiloé pasas esta señal y, poco después, ves lo que anuncia avanzando por la berma. ¿Qué es obligatorio hacer?
        picture: sign-PO-5
        alt: Rombo amarillo con la silueta de una vaca
        answer: Disminuir la velocidad, sin tocar la bocina
        wrong:
          - text: Disminuir la velocidad y avisar con la bocina
            note: Al pasar animales no se toca la bocina, porque pueden espantarse.
          - text: Detenerme hasta que se aleje del camino
            note: No se exige detenerse, salvo que haga falta para no atropellarlo.
        explanation: Un animal puede cambiar de rumbo sin aviso. Acercarse a uno que anda por el camino obliga a ir más lento.
  - id: c6-velocidad-en-curva
    title: La velocidad en una curva
    rule: Reduce antes de la curva, no la recorras por inercia y acelera gradualmente al salir.
    source: p. 98
    page: reducir
    doublePoint: true
    questions:
      - variation: 1
        situation: true
        text: Vas a 90 km/h por un camino rural y ves esta señal. ¿Dónde haces la reducción de velocidad?
        picture: sign-PG-2a
        alt: Rombo amarillo con una flecha que sube y dobla en ángulo recto a la derecha
        answer: Toda en la recta, antes de empezar a girar
        wrong:
          - text: Una parte en la recta y otra mientras giro
            note: Entrarías demasiado rápido, y frenar girando le quita agarre al auto.
          - text: Ya girando, al ver qué tan cerrada es
            note: La señal ya te dijo que es cerrada. Adentro es tarde para frenar.
        explanation: Viene una curva cerrada. Con el auto derecho, todo el agarre de los neumáticos queda disponible para frenar.
      - variation: 2
        text: Diego frena antes de una curva, la recorre con el embrague pisado y acelera de a poco al salir. ¿Qué debería cambiar?
        answer: Mantener el motor tirando mientras dobla
        wrong:
          - text: Usar el neutro en lugar del embrague
            note: En neutro el auto también rueda por inercia, que es lo que se debe evitar.
          - text: Dejar la frenada para cuando ya esté doblando
            note: Frenar antes fue lo correcto.
        explanation: Con el embrague pisado el auto queda entregado a su inercia. Con tracción se controla mejor.
      - variation: 3
        situation: true
        text: Entraste a una curva a la velocidad adecuada. ¿Cuándo y cómo recuperas la que traías?
        answer: De a poco, mientras voy saliendo de ella
        wrong:
          - text: De a poco, apenas empiezo a girar
            note: Ganarías velocidad justo en la parte más exigente de la curva.
          - text: De una vez, al ver la recta
            note: Un acelerón con el volante aún girado puede hacerte derrapar.
        explanation: A medida que enderezas el volante, los neumáticos quedan libres para acelerar. Por eso se hace en forma gradual y a la salida.
  - id: c6-velocidad-defensiva
    title: Velocidad a la defensiva
    rule: Anda a una velocidad que te deje parar ante un peligro oculto y ceder el paso con claridad, incluso cuando no te corresponda.
    source: p. 97
    page: defensiva
    doublePoint: true
    questions:
      - variation: 1
        situation: true
        text: Te acercas a un Ceda el Paso y por la otra calle viene un auto. Podrías frenar a último momento y parar igual. ¿Por qué debes reducir desde lejos?
        answer: Para que el otro entienda que lo dejaré pasar
        wrong:
          - text: Para no tener que detenerme del todo
            note: Puede que igual debas detenerte. Lo que se busca es que tu intención sea clara.
          - text: Para cumplir los 30 km/h que fija esa señal
            note: El Ceda el Paso no fija ninguna velocidad.
        explanation: El otro conductor no sabe qué piensas, pero ve tu velocidad. Si llegas rápido, creerá que no vas a parar.
      - variation: 2
        situation: true
        text: Tienes la preferencia en un cruce, pero una camioneta se acerca por el costado sin mostrar que vaya a frenar. ¿Qué velocidad es la adecuada?
        answer: Una que me permita cederle el paso
        wrong:
          - text: La misma que traía
            note: Si no frena, te quedas sin margen para evitar el choque.
          - text: La misma, con el pie sobre el freno
            note: Reaccionarías algo antes, pero a esa velocidad puede no alcanzarte para parar.
        explanation: En una situación riesgosa debes poder dar la preferencia aunque la norma no te lo exija.
      - variation: 3
        situation: true
        text: Avanzas por una calle estrecha, junto a una fila de furgones estacionados que tapan la vereda. No ves a nadie. ¿Con qué criterio eliges la velocidad?
        answer: Poder parar si alguien sale de entre ellos
        wrong:
          - text: Reducir recién cuando note algún movimiento
            note: Un peligro oculto no da indicios. Cuando lo notes, ya estará delante.
          - text: Guardar tres segundos con el auto de adelante
            note: Esa distancia no te protege de quien aparece por el costado.
        explanation: Donde no puedes ver, supón que hay alguien. La velocidad se elige para el obstáculo que podría aparecer.
