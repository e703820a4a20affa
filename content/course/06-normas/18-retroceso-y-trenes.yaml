id: t6-retroceso-y-trenes
title: Marcha atrás y trenes
pages:
  - key: retroceso
    title: La marcha atrás es una excepción
    body: |
      Al retroceder ves poco y te mueves hacia donde nadie lo espera. Por eso se permite únicamente cuando es **indispensable**, y para una de estas tres cosas:

      1. **Estacionar.**
      2. **Incorporarte a la circulación**, como al salir de un estacionamiento.
      3. **Mantener libre la circulación**, como cuando tu auto impide que otro pase.

      Haberte pasado de una calle o de una dirección no está en la lista, aunque sean pocos metros. Sigue y da la vuelta a la manzana.

      > **En un cruce no se retrocede**, ni siquiera si quedaste más allá de la línea de detención. La única excepción es que Carabineros te lo indique expresamente.

      ### Cuando sí corresponde

      - Antes de moverte, comprueba que detrás no haya obstáculos ni personas. Un niño pequeño no alcanza a asomar por la luneta.
      - Anda muy despacio.
      - Gira la cabeza y mira. Los espejos ayudan, pero **engañan con la distancia**.
  - key: tren
    title: Antes de cruzar la línea
    body: |
      Un tren a 100 km/h necesita **entre 800 y 1.000 metros** para detenerse. Cuando el maquinista te ve, ya no puede hacer nada. Por eso el tren tiene **siempre** la preferencia, y evitar el choque depende por completo de ti.

      ![Rombo amarillo con una vía férrea sobre una equis](sign-PI-1a)

      Esta señal anuncia un cruce ferroviario **sin barreras**. La siguiente, uno **con barreras**:

      ![Rombo amarillo con una barrera a medio levantar](sign-PI-1b)

      Las barreras pueden ser automáticas o estar a cargo de un guardacruce, y algunos cruces tienen luces y campanillas. Todo eso puede fallar, así que la rutina es la misma en cualquier cruce, **incluso con la barrera arriba**:

      1. **Detente** por completo antes de las vías.
      2. **Mira** con calma hacia los dos lados.
      3. **Escucha**, con la radio apagada.
      4. Cruza cuando tengas la certeza de que no viene un tren.

      Recuerda además que no se adelanta desde 200 metros antes del cruce, ni se estaciona a menos de 20.
  - key: sobre-la-via
    title: Nunca quedes sobre los rieles
    body: |
      Que no venga un tren es la mitad de la comprobación. La otra mitad es que **tu auto quepa entero al otro lado**, pasadas todas las vías. Si hay fila, espera antes del cruce hasta que se abra ese espacio, aunque la fila parezca a punto de avanzar. Tampoco te detengas justo después de cruzar, porque dejarías atrapado a quien te sigue.

      ### Si la alarma suena cuando ya estás cruzando

      **Sigue adelante.** El susto te pedirá frenar, pero eso te deja justo donde pasará el tren. Como comprobaste que había espacio, la salida está al frente.

      ### Si el auto se descompone sobre las vías

      1. **Haz bajar a todos**, antes de cualquier otra cosa.
      2. Intenta mover el auto **solo si hay tiempo** antes de que llegue un tren.
      3. Si no lo hay, déjalo y aléjate del cruce.

      > No cuentes con que el tren frene al verte hacer señas. Un auto se reemplaza.
concepts:
  - id: c6-marcha-atras
    title: Cuándo se puede retroceder
    rule: Retrocede solo si es indispensable para estacionar, incorporarte o mantener libre la circulación; en un cruce, únicamente por indicación de Carabineros.
    source: pp. 106-107
    page: retroceso
    questions:
      - variation: 1
        situation: true
        text: Frenaste tarde ante una luz roja y quedaste pasado de la línea de detención, asomando al cruce. ¿Con qué condición puedes retroceder?
        answer: Solo si lo indica un carabinero
        wrong:
          - text: Si compruebo que detrás no hay nadie
            note: Aunque esté despejado, haber pasado la línea no autoriza a retroceder en un cruce.
          - text: Si enciendo las luces de emergencia
            note: Ninguna luz levanta esa prohibición.
        explanation: En un cruce puede haber peatones pasando justo detrás de tu auto. Ahí se retrocede únicamente por orden expresa de Carabineros.
      - variation: 2
        text: ¿En cuál de estos casos está permitido usar la marcha atrás?
        answer: Para destrabar el paso en un pasaje estrecho
        wrong:
          - text: Para volver a una calle que quedó 10 m atrás
            note: No es indispensable, porque puedes dar la vuelta a la manzana.
          - text: Para salir de un taco por la esquina anterior
            note: Ahorrarte la espera no está entre los motivos permitidos.
        explanation: Mantener libre la circulación es uno de los tres motivos válidos. Los otros son estacionar e incorporarse al tránsito.
      - variation: 3
        text: Para salir de su casa, Elena revisa que no haya nadie detrás y retrocede despacio hasta la calle, midiendo el espacio por los espejos. ¿Qué debería cambiar?
        answer: Girar la cabeza para calcular la distancia
        wrong:
          - text: Salir de frente, pues así está prohibido
            note: Retroceder para incorporarse a la circulación está permitido.
          - text: Tocar la bocina durante la maniobra
            note: La bocina no reemplaza mirar, y no se exige para retroceder.
        explanation: Los espejos deforman las distancias y dejan zonas sin cubrir. Al retroceder hay que mirar directamente.
  - id: c6-cruce-ferroviario
    title: Llegar a un cruce ferroviario
    rule: Ante todo cruce ferroviario detente, mira a ambos lados y escucha con la radio apagada, aunque tenga barreras o luces.
    source: p. 107
    page: tren
    questions:
      - variation: 1
        situation: true
        text: Pasas esta señal y llegas al lugar que anuncia. El paso está abierto y no hay luces ni alarmas activas. ¿Qué haces?
        picture: sign-PI-1b
        alt: Rombo amarillo con un brazo a medio levantar sobre unos rieles
        answer: Me detengo, miro y escucho antes de cruzar
        wrong:
          - text: Reduzco la velocidad y cruzo mirando a los lados
            note: Reducir no basta. Ante la vía férrea la detención es completa.
          - text: Cruzo sin parar y despejo pronto la vía
            note: Estarías confiando tu vida a que la barrera funcione.
        explanation: La señal anuncia un cruce ferroviario con barreras. Como pueden fallar, te detienes igual que si no existieran.
      - variation: 2
        situation: true
        text: En un camino cerca de San Fernando encuentras esta señal. ¿Con qué debes contar más adelante?
        picture: sign-PI-1a
        alt: Rombo amarillo con una franja horizontal con travesaños, dibujada sobre una equis
        answer: Con una vía férrea sin barreras
        wrong:
          - text: Con una vía férrea fuera de uso
            note: La equis no significa que esté clausurada. Por ahí pasan trenes.
          - text: Con una vía férrea con barreras
            note: Ese cruce se anuncia con el dibujo de una barrera.
        explanation: Es un cruce ferroviario sin barreras. Nada te cerrará el paso si viene un tren, así que detente, mira y escucha.
      - variation: 3
        text: Andrés llega a un cruce ferroviario oyendo las noticias. Se detiene, mira con calma a los dos lados y cruza. ¿Qué le faltó?
        answer: Apagar la radio
        wrong:
          - text: Tocar la bocina
            note: El tren no puede frenar ni esquivarlo, así que avisarle no sirve.
          - text: Encender las intermitentes
            note: No se exigen para detenerse ante una vía férrea.
        explanation: Un tren puede oírse antes de verse. Escuchar es parte de la comprobación, y para eso hace falta silencio.
  - id: c6-preferencia-del-tren
    title: La frenada de un tren
    rule: El tren tiene siempre la preferencia porque no alcanza a frenar; a 100 km/h necesita entre 800 y 1.000 m para detenerse.
    source: p. 107
    page: tren
    questions:
      - variation: 1
        text: Un auto a 100 km/h se detiene en unos 80 m. ¿Cuánto necesita un tren a esa misma velocidad?
        answer: Entre 800 y 1.000 m
        wrong:
          - text: Entre 200 y 300 m
            note: En esa distancia el tren apenas ha perdido velocidad.
          - text: Entre 2.000 y 2.500 m
            note: Es mucho lo que necesita, pero no tanto. Llega a cerca de un kilómetro.
        explanation: Por su peso y sus ruedas de acero, un tren necesita diez veces más distancia que un auto, o algo más.
      - variation: 2
        situation: true
        text: Desde un cruce ves un tren a unos 400 m, que viene a 100 km/h. Si tu auto se apagara sobre los rieles y el maquinista frenara al instante, ¿qué pasaría?
        answer: Llegaría al cruce todavía con mucha velocidad
        wrong:
          - text: Se detendría poco antes de llegar al cruce
            note: Necesita por lo menos el doble de esa distancia.
          - text: Llegaría al cruce casi detenido
            note: A los 400 m lleva, como mucho, la mitad de su frenada.
        explanation: El tren necesita de 800 a 1.000 m para parar. Si lo ves venir, espera a que pase.
      - variation: 3
        text: En un cruce ferroviario, las barreras fallan y quedan arriba mientras se acercan un tren y un auto. ¿A quién le toca evitar el choque?
        answer: A quien conduce el auto, por completo
        wrong:
          - text: Al maquinista del tren, por completo
            note: El maquinista no tiene cómo detener el tren a tiempo.
          - text: A los dos, en partes iguales
            note: Uno de los dos no puede frenar ni desviarse.
        explanation: El tren conserva la preferencia pase lo que pase con las barreras. El único que puede parar a tiempo es el auto.
  - id: c6-despejar-la-via-ferrea
    title: Sobre la vía férrea
    rule: Cruza la vía férrea solo si cabes al otro lado y no te detengas sobre ella; si el auto falla ahí, lo primero es que bajen todos.
    source: p. 107
    page: sobre-la-via
    questions:
      - variation: 1
        situation: true
        text: Ya te detuviste y comprobaste que no viene ningún tren. La fila de adelante avanza a ratos. ¿Cuándo cruzas?
        picture: c6-fila-tras-la-via-ferrea
        alt: Tu auto está antes de una vía férrea. Al otro lado hay una fila de autos, y el último está justo pasados los rieles
        answer: Solo cuando mi auto quepa entero al otro lado
        wrong:
          - text: Apenas el último auto empiece a moverse
            note: Puede volver a parar enseguida y dejarte sobre los rieles.
          - text: Ahora, mientras sé que no viene un tren
            note: No sabes cuánto rato quedarás atrapado sobre la vía.
        explanation: Sin espacio de salida, quedarías sobre los rieles y sin poder moverte. Se espera antes del cruce.
      - variation: 2
        situation: true
        text: Tus ruedas delanteras ya pisan el primer riel cuando se encienden las luces y suena la campanilla del cruce. ¿Qué haces?
        answer: Sigo hasta salir
        wrong:
          - text: Freno y retrocedo
            note: Parar y poner marcha atrás te deja más tiempo sobre la vía, y puede haber alguien detrás.
          - text: Paro y veo de dónde viene el tren
            note: Te quedarías justo en el lugar por donde pasará el tren.
        explanation: Una vez que empezaste a cruzar, la salida más rápida es hacia adelante.
      - variation: 3
        situation: true
        text: Vas con dos pasajeros y el auto se descompone sobre la vía férrea. Por ahora no se ve ningún tren. ¿Qué haces primero?
        answer: Hago bajar a todas las personas
        wrong:
          - text: Intento hacerlo partir otra vez
            note: Cada intento gasta segundos con la gente todavía adentro.
          - text: Llamo para que detengan los trenes
            note: Un tren que ya viene cerca no alcanzará a parar.
        explanation: Primero van las personas. El auto se mueve después, y únicamente si hay tiempo.
