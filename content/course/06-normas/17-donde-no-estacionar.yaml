id: t6-donde-no-estacionar
title: Dónde no estacionar
pages:
  - key: detenerse
    title: Detenerse no es estacionar
    body: |
      «Si no me bajo, no estoy estacionado.» Es una de las creencias más comunes, y es falsa. Lo que separa las dos cosas es el motivo y la duración.

      Una **detención** es:

      - la que te impone un semáforo, una señal o quien dirige el tránsito, dure lo que dure;
      - o la pausa breve para que alguien **suba o baje**, y nada más que mientras lo hace.

      **Estacionar** es dejar el auto quieto por más tiempo que eso, **con o sin alguien al volante**. Esperar a una persona que «ya viene» o contestar un mensaje es estacionar, aunque tengas el motor andando y las intermitentes puestas.

      Cada prohibición tiene su señal. Cuenta las barras:

      ![Letra E dentro de un círculo rojo, cruzada por una barra](sign-RPO-13)

      **Una barra: prohibido estacionar.** Puedes detenerte el tiempo justo para tomar o dejar a un pasajero.

      ![Letra E dentro de un círculo rojo, cruzada por dos barras en equis](sign-RPO-15)

      **Dos barras: prohibido estacionar y detenerse.** Ahí no sube ni baja nadie.
  - key: leyendas
    title: Permisos, horarios y reservas
    body: |
      En Chile el estacionamiento se indica con la letra **E**. Sobre un cuadrado azul, sin nada más, significa que cualquier vehículo puede estacionar ahí, a toda hora.

      ![Cuadrado azul con una letra E blanca](sign-IE-1a)

      Cuando una prohibición trae una leyenda, léela, porque recorta su alcance:

      - **Días u horas.** La prohibición rige dentro de ese horario. Fuera de él, puedes estacionar.
      - **EXCEPTO.** Rige para todos, menos para los vehículos que nombra, como los de personas con discapacidad o los de una embajada.

      ### Estacionamientos reservados

      ![Señal blanca con una E dentro de un círculo verde y la palabra RESERVADO](sign-RA-2)

      El círculo verde autoriza a estacionar al titular de la reserva. Tú también puedes ocupar ese espacio mientras esté libre, con una condición: **quedarte dentro del auto**, para retirarlo apenas llegue quien tiene derecho a él. Dejar tu teléfono en el parabrisas o vigilar desde la vereda de enfrente no sirve.
  - key: nunca
    title: Donde no se para ni un momento
    body: |
      Hay lugares donde un auto quieto bloquea el paso o crea un peligro desde el primer segundo. En ellos está prohibido **estacionar y también detenerse** a tomar o dejar pasajeros, sin necesidad de señal. Las intermitentes no cambian nada.

      **El espacio de otras personas**

      - Aceras y pasos de peatones.
      - Ciclovías.
      - Refugios peatonales, bandejones y platabandas: ni encima, ni a sus lados, ni entre ellos.

      **Donde formarías un cuello de botella**

      - En doble fila.
      - Dentro de un cruce.
      - Junto a una excavación, a trabajos o a otra obstrucción, y también **al frente**, en el lado opuesto de la calzada.

      **Donde nadie espera un auto quieto**

      - Puentes, túneles, estructuras elevadas y pasos bajo o sobre nivel.
      - Caminos públicos con **dos o más pistas en un mismo sentido**, tanto en la calzada como **en la berma**.

      Fíjate en el último caso: la berma sirve para estacionar en un camino de una pista por sentido, pero no en una carretera de dos.

      Es distinto donde se prohíbe solo estacionar, como frente a un garaje: ahí sí puedes parar a dejar a alguien.
  - key: distancias
    title: Los metros que debes dejar
    body: |
      No puedes estacionar donde la solera tiene una **línea amarilla continua**, ni frente a la entrada de un **garaje**, sea de una casa o de un negocio. Tampoco a menos de estas distancias:

      | Deja libres | Desde |
      | --- | --- |
      | 3 m | La puerta de una iglesia, un colegio, un hotel o una sala de espectáculos, en horas de afluencia |
      | 5 m | Un grifo |
      | 10 m | Una esquina |
      | 10 m | Una señal PARE, Ceda el Paso o de advertencia de peligro |
      | 10 m | La entrada de un cuartel de bomberos, una posta o un hospital |
      | 15 m | La puerta principal de un recinto militar, policial o de Gendarmería |
      | 20 m | La señal de una parada de locomoción colectiva |
      | 20 m | Un cruce ferroviario |

      Para recordarlas, piensa en qué necesita el espacio: una persona, 3; una manguera, 5; la vista de un conductor o una ambulancia, 10; una guardia, 15; un bus o un tren, 20.

      En estos lugares se prohíbe estacionar, pero puedes detenerte lo justo para que alguien suba o baje.
concepts:
  - id: c6-detencion-o-estacionamiento
    title: Detención y estacionamiento
    rule: Detenerse es parar por una señal u orden, o lo justo para tomar o dejar pasajeros; parar por más tiempo es estacionar, aunque sigas al volante.
    source: p. 163
    page: detenerse
    questions:
      - variation: 1
        situation: true
        text: Esperas tres minutos junto a la cuneta, al volante y con el motor andando, mientras tu pareja compra pan. Para la ley, ¿cómo está tu auto?
        answer: Estacionado, porque nadie sube ni baja
        wrong:
          - text: Detenido, porque sigo al volante
            note: Se puede estar estacionado con el conductor adentro.
          - text: Detenido, porque son menos de cinco minutos
            note: No existe un plazo de gracia en minutos.
        explanation: La detención dura lo que tarda un pasajero en subir o bajar. Esperarlo ya es estacionar.
      - variation: 2
        text: ¿Cuál de estos casos es una detención, y no un estacionamiento?
        answer: Diez minutos parado por orden de un carabinero
        wrong:
          - text: Un minuto orillado para contestar un mensaje
            note: Es breve, pero no responde a una orden ni a un pasajero que sube o baja.
          - text: Dos minutos orillado hasta que llegue un pasajero
            note: La detención cubre el momento de subir, no la espera.
        explanation: Cuando paras porque lo ordena una señal o quien dirige el tránsito, es una detención sin importar cuánto dure.
      - variation: 3
        situation: true
        text: Paras para dejar a tu abuela frente a su casa. ¿En qué momento esa detención pasa a ser un estacionamiento?
        answer: Cuando ella ya bajó y yo sigo ahí
        wrong:
          - text: Solo cuando apago el motor
            note: Con el motor andando también puedes estar estacionado.
          - text: Cuando se cumplen dos minutos
            note: La ley no cuenta minutos, sino lo que dura la bajada.
        explanation: Ella puede demorar lo que necesite en bajar. Terminada esa maniobra, quedarte es estacionar.
  - id: c6-senales-no-estacionar
    title: Las dos señales con E tachada
    rule: Donde solo se prohíbe estacionar (una barra) puedes parar lo justo para tomar o dejar pasajeros; con dos barras, ni siquiera eso.
    source: pp. 105-106
    page: detenerse
    questions:
      - variation: 1
        situation: true
        text: Llevas a un amigo al metro y en la cuadra está esta señal. ¿Qué puedes hacer ahí?
        picture: sign-RPO-13
        alt: Letra E dentro de un círculo rojo, cruzada por una barra diagonal
        answer: Parar lo justo para que se baje
        wrong:
          - text: Nada, debo dejarlo en otra cuadra
            note: Eso ocurre cuando la E lleva dos barras en equis.
          - text: Quedarme un rato, sin bajarme
            note: Quedarte es estacionar, aunque sigas en el auto.
        explanation: Con una sola barra se prohíbe estacionar. La detención breve para un pasajero sigue permitida.
      - variation: 2
        situation: true
        text: Tu hermana te espera en la vereda, lista para subir, justo bajo esta señal. ¿Puedes recogerla ahí?
        picture: sign-RPO-15
        alt: Letra E dentro de un círculo rojo, cruzada por dos barras en forma de equis
        answer: No, ni aunque sean unos segundos
        wrong:
          - text: Sí, aunque sin llegar a estacionar
            note: Es una detención, y esta señal también la prohíbe.
          - text: Sí, con las intermitentes encendidas
            note: Las intermitentes no suspenden ninguna prohibición.
        explanation: La equis prohíbe estacionar y detenerse. Tendrá que subir en otro lugar.
      - variation: 3
        text: Una señal tiene la E cruzada por una barra, y otra, por dos barras en equis. ¿Qué agrega la segunda?
        answer: Que la prohibición incluye tomar o dejar pasajeros
        wrong:
          - text: Que la prohibición rige en ambos lados de la calle
            note: Las dos barras no se refieren a los dos costados de la calle.
          - text: Que la prohibición rige también de noche
            note: Ambas rigen a toda hora, salvo que una leyenda diga otra cosa.
        explanation: Una barra prohíbe estacionar. La segunda suma la detención, por breve que sea.
  - id: c6-estacionamiento-con-leyenda
    title: Reservas y excepciones
    rule: Una leyenda limita a quién o cuándo se aplica la señal; en un espacio reservado puedes quedarte si no bajas del auto y lo dejas al llegar su titular.
    source: pp. 105-106
    page: leyendas
    questions:
      - variation: 1
        situation: true
        text: El único espacio libre de la cuadra tiene esta señal, y tú no eres su titular. ¿Puedes ocuparlo?
        picture: sign-RA-2
        alt: Señal blanca con una E dentro de un círculo verde y la palabra RESERVADO
        answer: Sí, si me quedo en el auto para cederlo
        wrong:
          - text: No, ni siquiera quedándome en el auto
            note: La norma lo permite mientras puedas retirarte en cuanto llegue el titular.
          - text: Sí, si dejo mi teléfono a la vista
            note: El titular no tiene por qué buscarte. Debes estar en el vehículo.
        explanation: La reserva asegura que el titular encuentre su lugar disponible. Eso se cumple si estás al volante y sales apenas llega.
      - variation: 2
        text: ¿Quiénes pueden estacionar donde está esta señal?
        picture: sign-RPO-14
        alt: Señal blanca con una E tachada, la palabra EXCEPTO y el símbolo de una silla de ruedas
        answer: Solo los vehículos de personas con discapacidad
        wrong:
          - text: Las personas con discapacidad y las embarazadas
            note: La excepción alcanza únicamente a quienes la señal indica.
          - text: Cualquiera, mientras no se baje del vehículo
            note: Eso vale en un espacio reservado con círculo verde. Esta señal es una prohibición.
        explanation: Es una prohibición de estacionar para todos, de la que se libran los vehículos que muestra la leyenda.
      - variation: 3
        situation: true
        text: Bajo una señal de Prohibido Estacionar se lee «Lunes a viernes, de 8 a 18 h». ¿Cuándo puedes dejar el auto ahí?
        answer: Un sábado a las 10:00
        wrong:
          - text: Un martes a las 10:00
            note: La leyenda dice cuándo está prohibido, no cuándo está permitido.
          - text: Un viernes a las 17:00
            note: Todavía falta una hora para que termine la prohibición.
        explanation: La leyenda acota la prohibición a esos días y horas. Fuera de ellos se puede estacionar.
  - id: c6-prohibido-detenerse
    title: Lugares donde no se para
    rule: No se estaciona ni se detiene en aceras, ciclovías, doble fila, cruces, puentes, túneles, junto o frente a trabajos, ni en la berma de caminos con dos o más pistas por sentido.
    source: p. 104
    page: nunca
    questions:
      - variation: 1
        situation: true
        text: En esta calle de un solo sentido no hay señales de estacionamiento. ¿Qué está prohibido en el espacio A?
        picture: c6-frente-a-una-excavacion
        alt: Calle de tres pistas. En la izquierda hay una excavación con conos; el espacio A está a la misma altura, junto a la cuneta derecha
        answer: Estacionar y detenerse
        wrong:
          - text: Solo estacionar
            note: Frente a unos trabajos se prohíbe también la detención.
          - text: Nada en particular
            note: La prohibición abarca el costado de la obra y el lado opuesto.
        explanation: La excavación ya angosta la calle. Un auto al frente la estrecharía por los dos lados a la vez.
      - variation: 2
        situation: true
        text: Vas por una carretera con dos pistas en tu sentido y quieres fotografiar el volcán Osorno. La berma es ancha y pavimentada. ¿Dónde puedes parar?
        answer: Solo fuera de la carretera
        wrong:
          - text: En la berma, si el auto cabe entero
            note: Eso vale en caminos de una pista por sentido.
          - text: En la berma, si no me bajo del auto
            note: Ahí se prohíben tanto el estacionamiento como la detención.
        explanation: En caminos con dos o más pistas en un mismo sentido no se para ni en la calzada ni en la berma.
      - variation: 3
        situation: true
        text: Tu pasajero necesita diez segundos para bajarse. ¿En cuál de estos lugares está permitido detenerte para eso?
        answer: Junto a la cuneta, frente a un garaje
        wrong:
          - text: En doble fila, con las intermitentes
            note: En doble fila se prohíbe hasta la detención más breve.
          - text: En una ciclovía, si no vienen ciclistas
            note: En la ciclovía no puedes detenerte, aunque esté vacía.
        explanation: Frente a un garaje se prohíbe estacionar, pero no detenerse un instante. En doble fila y en ciclovías se prohíben ambas cosas.
  - id: c6-distancia-esquinas-y-senales
    title: Distancia a esquinas y señales
    rule: No estaciones a menos de 10 m de una esquina o de una señal PARE, Ceda el Paso o de advertencia, ni a menos de 20 m de una parada o de un cruce ferroviario.
    source: pp. 105-106
    page: distancias
    questions:
      - variation: 1
        situation: true
        text: Encuentras un espacio al final de la cuadra, sin señales ni solera pintada. ¿A qué distancia mínima de la esquina debe quedar tu auto?
        answer: A 10 m
        wrong:
          - text: A 5 m
            note: Esa es la distancia que se deja a un grifo.
          - text: A 15 m
            note: Esa es la que se deja a la puerta de un recinto policial o militar.
        explanation: Un auto a menos de 10 m de la esquina tapa la vista entre quienes llegan al cruce y los peatones.
      - variation: 2
        situation: true
        text: Quieres estacionar a 13 m de esta señal, en una calle sin otras restricciones. ¿Puedes?
        picture: sign-PF-2
        alt: Rombo amarillo con dos líneas verticales que se juntan en el medio
        answer: Sí, bastan 10 m
        wrong:
          - text: No, se exigen 15 m
            note: Los 15 m son para la puerta de recintos policiales o militares.
          - text: No, se exigen 20 m
            note: Los 20 m son para las paradas de buses y los cruces ferroviarios.
        explanation: Es una señal de advertencia, la de Puente Angosto. Necesita 10 m despejados para que los demás la vean a tiempo.
      - variation: 3
        situation: true
        text: Dejaste el auto a 12 m de un punto y te cursaron un parte por estacionar demasiado cerca. ¿Qué había en ese punto?
        answer: La señal de un paradero de micros
        wrong:
          - text: Una señal de Ceda el Paso
            note: Ahí se exigen 10 m, y los cumplías.
          - text: La entrada de un hospital
            note: Ahí también bastan 10 m.
        explanation: A la señal de una parada de locomoción colectiva se le dejan 20 m, para que el bus pueda arrimarse a la acera.
  - id: c6-distancia-grifos-y-accesos
    title: Distancia a grifos y accesos
    rule: Al estacionar deja 3 m a puertas con afluencia de público, 5 m a un grifo, 10 m a bomberos y hospitales, y 15 m a recintos policiales o militares.
    source: pp. 105-106
    page: distancias
    questions:
      - variation: 1
        text: Estos dos autos están estacionados a ambos lados de un grifo. ¿Cuál respeta la distancia exigida?
        picture: c6-autos-junto-al-grifo
        alt: Dos autos junto a la cuneta. A está a 4 m de un grifo y B, a 7 m
        answer: Solo B
        wrong:
          - text: Los dos
            note: El auto A está a 4 m, y le falta uno.
          - text: Ninguno
            note: Al grifo no se le dejan 10 m, sino 5, y B los cumple.
        explanation: Bomberos necesita 5 m libres a cada lado del grifo para conectar sus mangueras.
      - variation: 2
        situation: true
        text: Vas a dejar una constancia en una comisaría. ¿A qué distancia mínima de su puerta principal puedes estacionar?
        answer: A 15 m
        wrong:
          - text: A 10 m
            note: Esa distancia es para cuarteles de bomberos, postas y hospitales.
          - text: A 3 m
            note: Esa es para iglesias, colegios, hoteles y salas de espectáculos.
        explanation: Los recintos policiales, militares y de Gendarmería exigen 15 m despejados desde su puerta principal.
      - variation: 3
        situation: true
        text: Hay un espacio libre a 6 m de la entrada de un edificio al que está llegando mucha gente. ¿En cuál de estos casos puedes estacionar ahí?
        answer: Si es un teatro
        wrong:
          - text: Si es una posta
            note: La entrada de una posta necesita 10 m libres.
          - text: En ningún caso
            note: Ante una sala de espectáculos bastan 3 m, incluso con público.
        explanation: A la puerta de teatros, iglesias, hoteles y colegios se dejan 3 m en horas de afluencia. Los servicios de urgencia piden 10.
