id: t6-encuentros
title: Tránsito de frente
pages:
  - key: calculo
    title: Llega antes de lo que crees
    body: |
      Un **encuentro** es el momento en que te cruzas con un vehículo que va en sentido contrario. Ocurre cientos de veces en un viaje, y es más riesgoso mientras más angosta es la vía.

      Lo primero que engaña es la rapidez con que se acercan, porque **las velocidades se suman**. Si tú vas a 80 km/h y el otro a 100, la distancia se acorta a 180 km/h. Mientras más rápido vas, menos tiempo te queda para mirar, decidir y actuar.

      Lo segundo es el lugar. Tendemos a suponer que nos cruzaremos a mitad de camino, y eso es cierto únicamente si **los dos van a la misma velocidad**. Si el otro viene más rápido, recorre más metros que tú y el cruce ocurre **más cerca de ti**.

      ### Tres hábitos para cada encuentro

      - **Cárgate a la derecha.** Ir pegado al eje te deja sin margen si el otro se duerme o se desvía.
      - **No mires al vehículo que viene.** El auto tiende a ir hacia donde miras. Lleva la vista lejos, por el borde derecho.
      - **En vías estrechas, reduce.** Pasarás muy cerca del otro, y también de los peatones.
  - key: peligros
    title: Si invaden tu pista
    body: |
      Desconfía de todo lo que viene de frente. Casi cualquier problema se resuelve igual: **menos velocidad y más a la derecha**.

      | Si viene… | Prepárate para… |
      | --- | --- |
      | Una fila de vehículos | Que uno salga a adelantar |
      | Un camión, cerca de una cima | Que alguien asome detrás de él |
      | Un auto, con suelo resbaloso | Que patine hacia ti |
      | Un camión, en un camino angosto y con curvas | Pasar justo, pero pasar |

      En los dos últimos casos, reduce con calma: un frenazo de pánico puede hacerte perder el control a ti.

      ### Alguien viene derecho por tu pista

      Aquí sí hay que actuar con energía:

      1. **Frena fuerte.**
      2. **Avísale** con las luces y la bocina.
      3. Si no reacciona, **escapa por la derecha**, aunque tengas que salir de la calzada.

      > **Nunca lo esquives por la izquierda**, por vacía que se vea esa pista. En cuanto el otro note su error, su reflejo será volver a ella.
  - key: obstaculos
    title: Cuando cabe uno solo
    body: |
      Un camión en pana, un montón de escombros o una excavación pueden dejar una sola pista para los dos sentidos. No pasa primero el que llega antes ni el más grande:

      > **Espera quien tiene el obstáculo en su lado.**

      La razón es simple. Para rodearlo tendrá que ocupar la pista contraria, y esa pista es de quien viene por ella. Señalizar no cambia el orden.

      La excepción son los trabajos que tienen su propio control del tránsito, como un **banderero**. Ahí pasas cuando él lo indique, sin importar de qué lado esté la faena. Esta señal naranja lo anuncia:

      ![Rombo naranja con una persona que sostiene una paleta](sign-PT-3)

      En algunos pasos estrechos, el orden lo fija una señal reglamentaria con dos flechas opuestas, llamada Preferencia al Sentido Contrario. Si la tienes de frente, te toca esperar a ti.
concepts:
  - id: c6-calculo-del-encuentro
    title: Calcular un encuentro
    rule: Dos vehículos que van de frente se acercan a la suma de sus velocidades, y se cruzan a mitad de camino solo si van igual de rápido.
    source: p. 98
    page: calculo
    questions:
      - variation: 1
        situation: true
        text: Vas a 70 km/h y de frente viene una camioneta a 90 km/h. ¿A qué velocidad se acorta la distancia entre ustedes?
        answer: A 160 km/h
        wrong:
          - text: A 80 km/h
            note: Ese es el promedio, pero cada uno acorta la distancia por su lado.
          - text: A 20 km/h
            note: Las velocidades se restan cuando ambos van en el mismo sentido.
        explanation: En sentidos opuestos las velocidades se suman. Por eso un vehículo que parecía lejano llega en pocos segundos.
      - variation: 2
        situation: true
        text: Tú y el otro auto mantienen las velocidades de la imagen. ¿Cerca de qué marca se cruzarán?
        picture: c6-punto-de-encuentro
        alt: Tu auto, a 50 km/h, y otro de frente, a 100 km/h. Entre ambos, la marca A está más cerca de ti; B, al medio, y C, más cerca del otro
        answer: De la marca A
        wrong:
          - text: De la marca B
            note: Es lo que supone la intuición, pero exigiría que fueran a igual velocidad.
          - text: De la marca C
            note: Para llegar hasta ahí, el más rápido tendrías que ser tú.
        explanation: En el mismo tiempo, el otro recorre el doble que tú. El cruce ocurre más cerca del vehículo más lento.
      - variation: 3
        text: Dos vehículos se acercan de frente. ¿En qué caso se cruzan justo en la mitad de la distancia que los separa?
        answer: Solo si van a la misma velocidad
        wrong:
          - text: Siempre que el camino sea recto y plano
            note: En una recta, el más rápido igual recorre más metros que el otro.
          - text: Cuando ninguno acelera ni frena
            note: Pueden ir a ritmos constantes, pero distintos.
        explanation: El cerebro supone que ambos avanzan parejo, lo que rara vez pasa. Por eso el punto de cruce suele calcularse mal.
  - id: c6-posicion-al-cruzarse
    title: Posición y mirada al cruzarte
    rule: Ante el tránsito de frente, cárgate a la derecha, mira lejos por el borde derecho y reduce si el espacio es poco o alguien podría invadir tu pista.
    source: p. 99
    page: calculo
    questions:
      - variation: 1
        situation: true
        text: De día, en un camino angosto, estás por cruzarte con un bus. ¿Dónde pones la vista?
        answer: Lejos, en el borde derecho
        wrong:
          - text: Al lado, en el costado del bus
            note: Mirarlo fijo hace que, sin querer, dirijas el auto hacia él.
          - text: Cerca, en la línea central
            note: Mirar cerca y al centro te arrima al eje y te oculta lo que viene.
        explanation: Las manos siguen a los ojos. Con la vista lejos y a la derecha, el auto se mantiene en su lado.
      - variation: 2
        situation: true
        page: peligros
        text: En un camino estrecho y con curvas del Cajón del Maipo aparece de pronto un camión, que viene por su lado. ¿Cómo reaccionas?
        answer: Reduzco con calma y me cargo a la derecha
        wrong:
          - text: Freno con energía y espero a que pase
            note: Un frenazo puede hacerte perder el control, y no abre espacio para pasar.
          - text: Reduzco con calma y me guío por el eje
            note: Junto al eje le quitas al camión el espacio que necesita.
        explanation: Casi siempre caben los dos. Lo que complica el cruce es el pánico, no el ancho del camino.
      - variation: 3
        situation: true
        page: peligros
        text: Te acercas a la cima de una cuesta y de frente asoma un camión muy lento. ¿Cuál es el principal motivo para reducir y prepararte para ir a la derecha?
        answer: Que alguien puede venir adelantándolo por mi pista
        wrong:
          - text: Que su golpe de aire puede desviarme
            note: Un camión lento mueve poco aire. El peligro es lo que tapa.
          - text: Que los vehículos pesados tienen preferencia
            note: Cada uno va por su pista, así que no hay preferencia que ceder.
        explanation: Detrás de un vehículo lento suele ir alguien impaciente, que podría salir a tu pista justo donde no se ve.
  - id: c6-vehiculo-en-tu-pista
    title: Un vehículo viene por tu pista
    rule: Si un vehículo viene de frente por tu pista, frena con energía, avisa con luces y bocina y escapa por la derecha, nunca por la izquierda.
    source: p. 99
    page: peligros
    questions:
      - variation: 1
        situation: true
        text: El otro auto viene de frente por tu pista. Ya frenaste y le avisaste, pero sigue acercándose. ¿Qué haces?
        picture: c6-auto-en-tu-pista
        alt: Un auto viene hacia el tuyo por tu pista. La flecha A va hacia la pista izquierda, vacía, y la flecha B, hacia la berma derecha
        answer: Salgo por la trayectoria B
        wrong:
          - text: Salgo por la trayectoria A
            note: Es justo adonde irá el otro si reacciona a último momento.
          - text: Me quedo en mi pista
            note: Si no reacciona, recibes el choque de frente. Queda una salida por la derecha.
        explanation: El escape es por la derecha, aunque signifique salir de la calzada. Es el único lado al que el otro no tiene motivo para ir.
      - variation: 2
        text: Un auto invade tu lado del camino y su propia pista queda vacía. ¿Por qué es mala idea esquivarlo por ahí?
        answer: Porque puede notar su error y volver a ella
        wrong:
          - text: Porque desde ahí ya no puede ver mi cambio de luces
            note: Las luces se ven igual; el peligro es que los dos terminen en la misma pista.
          - text: Porque lo indicado es esperarlo sin moverme
            note: Si no reacciona, hay que moverse, pero hacia la derecha.
        explanation: Quien despierta o se da cuenta de que va mal vuelve por reflejo a su pista, y te encontraría ahí.
      - variation: 3
        situation: true
        text: En una recta seca, una camioneta se va pasando a tu pista, como si su conductor dormitara. Todavía está a cierta distancia. ¿Qué haces primero?
        answer: Freno con energía y le aviso con luces y bocina
        wrong:
          - text: Suelto el acelerador sin tocar la bocina
            note: Necesitas que despierte, y perder velocidad mucho más rápido que eso.
          - text: Le aviso con luces y bocina sin perder velocidad
            note: Si el aviso no resulta, habrás gastado los segundos que tenías para frenar.
        explanation: Frenar te da tiempo y el aviso puede hacerlo reaccionar. Si no basta, queda salir hacia la derecha.
  - id: c6-obstaculo-en-la-calzada
    title: Paso junto a un obstáculo
    rule: Quien tiene el obstáculo en su lado deja pasar al que viene de frente, salvo que un banderero u otro control indique otra cosa.
    source: pp. 99-100
    page: obstaculos
    questions:
      - variation: 1
        text: Junto al camión en pana cabe un solo auto, y nadie dirige el tránsito. ¿Cuál pasa primero?
        picture: c6-camion-en-pana
        alt: Calle de doble sentido. El auto A está justo detrás de un camión detenido en su pista; el auto B viene de frente, más lejos
        answer: B, porque tiene su pista libre
        wrong:
          - text: A, porque llegó antes al lugar
            note: El orden de llegada no da derecho a ocupar la pista contraria.
          - text: A, si señaliza a la izquierda
            note: El señalizador avisa una intención, pero no da preferencia.
        explanation: Para rodear el camión, A tiene que invadir la pista de B. Espera quien tiene el obstáculo en su lado.
      - variation: 2
        situation: true
        text: Después de esta señal llegas a unas obras que bloquean la pista contraria. La tuya está libre. ¿Cuándo pasas?
        picture: sign-PT-3
        alt: Rombo naranja con una persona de pie que extiende un brazo con una paleta
        answer: Cuando me lo indique quien controla el paso
        wrong:
          - text: Primero, porque el obstáculo es del otro
            note: Esa regla general no se aplica donde alguien controla el tránsito.
          - text: Cuando pare y vea que no viene nadie
            note: Puede haber vehículos autorizados que aún no ves. Decide el banderero.
        explanation: La señal anuncia un banderero. Sus indicaciones reemplazan la regla de que espera quien tiene el obstáculo.
      - variation: 3
        situation: true
        text: Unos escombros tapan tu pista. Los dos autos que te preceden los rodean y, cuando te toca a ti, se acerca una moto de frente. ¿Quién espera?
        answer: Yo, hasta que el otro lado quede libre
        wrong:
          - text: La moto, hasta que termine de pasar mi fila
            note: Ir en fila no te traspasa el turno de quienes iban delante.
          - text: Nadie, si la moto se carga a su orilla
            note: La moto tiene derecho a toda su pista, igual que un auto.
        explanation: El obstáculo está en tu lado, así que cedes tú, sea cual sea el vehículo que viene.
