id: t7-lluvia
title: Lluvia
pages:
  - key: primeras-gotas
    title: Las primeras gotas
    body: |
      Con mal tiempo, la primera pregunta es si el viaje puede esperar. Si no puede, sal con el auto en buen estado, sobre todo los neumáticos: con los surcos gastados no se agarran al pavimento mojado.

      Podrías pensar que lo peor llega con el aguacero, pero la calzada se pone especialmente resbalosa **cuando recién empieza a llover**. Las primeras gotas se mezclan con el **polvo y el aceite** acumulados y forman una película jabonosa. Mientras más largo el período seco, más suciedad hay. El efecto dura hasta que la propia lluvia lava el pavimento.

      > Baja la velocidad con la primera gota, sin esperar a que haya pozas.

      ### Para seguir viendo

      La lluvia moja y embarra los vidrios por fuera, y los empaña por dentro.

      - Usa los limpiaparabrisas y el lavaparabrisas, ojalá con líquido limpiador.
      - Dirige la calefacción y la ventilación hacia el parabrisas, y enciende el desempañador de la luneta.
      - Lleva las luces encendidas para que te vean.
      - Si los vidrios o los focos quedan sucios, detente a limpiarlos.
  - key: frenar
    title: Frenar sobre mojado
    body: |
      El agua les quita adherencia a los neumáticos, y la cuenta se paga al frenar: sobre pavimento mojado, la distancia de frenado es **al menos el doble** que en seco. Si en un día bueno frenas en 15 metros, con lluvia cuenta con 30 o más. Tus reflejos y tus frenos pueden ser los mismos; lo que cambió es el suelo.

      Para compensarlo:

      - **Deja más distancia** con el vehículo de adelante.
      - **Anda más lento**, sobre todo antes de curvas, charcos y hojas caídas.
      - **Frena suave y de a poco**, con pisadas cortas.
      - Prueba los frenos cada cierto rato, porque mojados responden menos.

      En un auto sin ABS, un pisotón puede bloquear las ruedas. Una rueda que no gira se desliza como un patín y no obedece al volante.

      > Sin ABS, si el auto empieza a patinar sobre mojado, **suelta el freno por completo**. Las ruedas necesitan volver a girar para agarrarse. Después frena de nuevo, con más suavidad.

      En seco basta aflojar un poco el pedal. Y con ABS las ruedas no se bloquean, así que en una emergencia se mantiene pisado.
  - key: aquaplaning
    title: Aquaplaning
    body: |
      Los surcos del neumático son canaletas: sacan el agua hacia los lados para que la goma toque el pavimento. Pero tienen un límite. Si llega más agua de la que alcanzan a sacar, se junta delante de la rueda, se mete debajo como una cuña y la levanta.

      ![A baja velocidad el neumático toca el pavimento; a alta velocidad queda sobre una capa de agua](c7-aquaplaning)

      Eso es el **aquaplaning** o hidroplaning. El auto planea sobre el agua y, como no toca el suelo, **no obedece ni al volante ni a los frenos**.

      Lo favorecen tres cosas:

      - mucha agua sobre la calzada;
      - surcos gastados;
      - la velocidad, porque mientras más rápido vas, más agua debe sacar el neumático en cada segundo.

      En pleno viaje, la única que puedes cambiar es la última. Por eso la mejor prevención es **moderar la velocidad**, incluso con neumáticos nuevos. Evita también frenar o acelerar sin necesidad.
  - key: anegada
    title: Charcos y calles inundadas
    body: |
      Un charco se esquiva, siempre que puedas hacerlo sin riesgo: déjalo a un lado o entre las ruedas. Modera la velocidad, y bájala **todavía más si tienes que pisarlo**. Si lo pisas **con las ruedas de un solo lado**, el agua frena ese costado y desestabiliza el auto. De paso evitas empapar a peatones y ciclistas, o tapar de agua el parabrisas de otro.

      Con una calle anegada, lo mejor es buscar otra ruta. Si no la hay:

      1. Pon **primera**.
      2. Cruza **despacio y a velocidad constante**, sin tomar vuelo ni pasar cambios.
      3. Al salir, y antes de acelerar, **prueba los frenos** con un toque liviano.

      Los frenos mojados pierden fuerza. No están dañados y no hace falta esperar a que se sequen solos: avanza lento y **pisa el pedal suavemente, varias veces**. El roce los calienta y los seca. Retoma tu velocidad cuando vuelvan a responder como de costumbre.
concepts:
  - id: c7-primeras-gotas
    title: El comienzo de la lluvia
    rule: Las primeras gotas se mezclan con polvo y aceite y dejan la calzada muy resbaladiza, sobre todo tras un largo período seco.
    source: p. 120
    page: primeras-gotas
    questions:
      - variation: 1
        text: Cae una lluvia suave y pareja durante toda la tarde, sin formar pozas. ¿Cuándo está más resbaloso el asfalto?
        answer: En los primeros minutos
        wrong:
          - text: Tras varias horas, ya empapado
            note: A esas alturas la lluvia ya lavó el polvo y el aceite.
          - text: Al escampar, cuando empieza a secarse
            note: Sigue mojado, pero limpio, y agarra más que al principio.
        explanation: Al comienzo el agua forma una película jabonosa con la suciedad del pavimento. Después la arrastra.
      - variation: 2
        situation: true
        text: Te toca manejar con la misma llovizna en tres viajes distintos. ¿En cuál debes esperar el pavimento más resbaladizo?
        answer: En Copiapó, después de muchos meses sin lluvia
        wrong:
          - text: En Valdivia, tras una semana de lluvia
            note: Una semana de lluvia deja el pavimento mojado, pero limpio.
          - text: En Talca, al día siguiente de un temporal
            note: El temporal ya se llevó la suciedad que hace resbalar.
        explanation: Mientras más dura el tiempo seco, más polvo y aceite se acumulan, y peor es la mezcla con las primeras gotas.
      - variation: 3
        situation: true
        text: Empieza a chispear y, en la primera esquina, tu auto resbala al frenar aunque el suelo apenas está húmedo. ¿Qué lo explica?
        answer: La calzada tenía polvo y aceite acumulados
        wrong:
          - text: Los neumáticos entraron en aquaplaning
            note: Para flotar hace falta una capa de agua, y aquí apenas hay humedad.
          - text: Los frenos se mojaron y perdieron fuerza
            note: Unos frenos mojados frenan poco, pero no hacen resbalar las ruedas.
        explanation: Bastan unas gotas para convertir la suciedad del asfalto en un lubricante. Por eso se reduce la velocidad apenas empieza a llover.
  - id: c7-frenado-mojado
    title: Frenar con lluvia
    rule: Sobre mojado hay menos adherencia y la distancia de frenado es al menos el doble; frena con suavidad y suelta el freno si el auto patina.
    source: p. 121
    page: frenar
    questions:
      - variation: 1
        situation: true
        text: A cierta velocidad, tu auto frena en 20 m sobre pavimento seco. Hoy llueve. ¿Con qué distancia de frenado debes contar, como mínimo?
        answer: 40 m
        wrong:
          - text: 30 m
            note: Un 50 % más se queda corto. La distancia al menos se duplica.
          - text: 80 m
            note: Cuatro veces más es lo que pasa al duplicar la velocidad, no el mínimo por lluvia.
        explanation: Sobre mojado los neumáticos se agarran menos, y la distancia de frenado sube al doble o más.
      - variation: 2
        situation: true
        text: Llueve, frenas de golpe en un auto sin ABS y sientes que empieza a patinar. ¿Qué haces con el pedal de freno?
        answer: Lo suelto por completo
        wrong:
          - text: Lo mantengo igual, sin brusquedad
            note: Sin ABS, así las ruedas siguen bloqueadas y el auto sigue deslizándose.
          - text: Lo piso más, de a poco
            note: Más presión no frena a unas ruedas que ya dejaron de girar.
        explanation: El auto patina porque las ruedas dejaron de girar. Al soltar el freno vuelven a rodar y recuperan la tracción.
      - variation: 3
        situation: true
        text: Bajo la lluvia, en un auto sin ABS, ves que el semáforo de la otra cuadra cambia a rojo. ¿Cómo frenas?
        answer: Con varias pisadas cortas, suaves y progresivas
        wrong:
          - text: Con una pisada fuerte al inicio y otra más suave
            note: Sobre mojado, una pisada fuerte puede bloquear las ruedas.
          - text: En neutro, con una presión suave
            note: El neutro no mejora el agarre y te quita la ayuda del motor para frenar.
        explanation: Con poca adherencia hay que pedirles poco a los neumáticos cada vez. Frenar de a poco evita el bloqueo.
  - id: c7-aquaplaning
    title: Aquaplaning
    rule: Si los surcos no alcanzan a sacar el agua, el auto pierde contacto con la calzada y no obedece; se previene moderando la velocidad.
    source: p. 121
    page: aquaplaning
    questions:
      - variation: 1
        situation: true
        text: En pleno aguacero, en carretera, tu auto con frenos ABS entra en aquaplaning. ¿Qué deja de obedecerte mientras dura?
        answer: Tanto la dirección como los frenos
        wrong:
          - text: Los frenos, pero no la dirección
            note: Para doblar, las ruedas también necesitan tocar el pavimento.
          - text: La dirección, pero no los frenos
            note: El ABS evita el bloqueo, pero no sirve si el neumático no toca el suelo.
        explanation: El auto va sobre una capa de agua, sin contacto con la calzada. Ningún mando actúa hasta que los neumáticos vuelven a apoyarse.
      - variation: 2
        situation: true
        text: Llueve muy fuerte y sobre la ruta corre una lámina de agua. ¿Cuál es tu mejor defensa contra el aquaplaning?
        answer: Ir más lento y a ritmo parejo
        wrong:
          - text: Tocar el freno cada pocos segundos
            note: Eso seca los frenos, pero no ayuda a los neumáticos a sacar el agua.
          - text: Aumentar la distancia con el de adelante
            note: Es necesario con lluvia, pero no impide que tus ruedas floten.
        explanation: A menor velocidad, los surcos tienen menos agua que desalojar en cada segundo, y la goma sigue tocando el pavimento.
      - variation: 3
        text: ¿Qué ocurre en un auto cuando se produce el hidroplaning?
        answer: Los surcos no alcanzan a sacar el agua y las ruedas flotan
        wrong:
          - text: El agua moja los frenos y el pedal pierde fuerza
            note: Eso pasa tras cruzar agua, pero es otro problema y se arregla secándolos.
          - text: El agua se mezcla con aceite y las ruedas resbalan
            note: Ese es el efecto de las primeras gotas, que no necesita una capa de agua.
        explanation: El agua que el neumático no logra desalojar se acumula delante de él y termina separándolo de la calzada.
  - id: c7-calzada-anegada
    title: Cruzar agua acumulada
    rule: Cruza el agua despacio (un tramo anegado, en primera y a velocidad constante) y después prueba y seca los frenos con toques suaves.
    source: pp. 121-122
    page: anegada
    questions:
      - variation: 1
        situation: true
        text: Un temporal anegó la única calle que lleva a tu casa, y tienes que cruzarla. ¿Cómo lo haces?
        answer: En primera, lento y a ritmo constante
        wrong:
          - text: En tercera, lento y a ritmo constante
            note: La marcha alta es un consejo para la nieve. En el agua el motor podría detenerse.
          - text: En primera, deteniéndome cada pocos metros
            note: Se cruza de una vez y a ritmo parejo, sin parar dentro del agua.
        explanation: La primera da fuerza para avanzar despacio sin que el motor se detenga, y el ritmo parejo evita levantar olas.
      - variation: 2
        situation: true
        text: Acabas de cruzar un paso bajo nivel con agua y notas que el auto frena menos. ¿Cómo lo solucionas?
        answer: Avanzo lento y piso el freno suavemente varias veces
        wrong:
          - text: Me detengo y espero a que los frenos se sequen solos
            note: Detenidos tardan mucho. Lo que los seca es el roce.
          - text: Doy un pisotón a fondo al pedal
            note: Una frenada brusca sobre mojado puede hacerte patinar.
        explanation: Los frenos están mojados. Unos toques suaves y repetidos los calientan y evaporan el agua.
      - variation: 3
        situation: true
        text: Te acercas a un charco largo y poco profundo. ¿En qué caso tienes que ir más lento para que el agua no desvíe el auto hacia un costado?
        answer: Si lo piso con las dos ruedas derechas
        wrong:
          - text: Si lo piso con las cuatro ruedas
            note: También hay que ir lento, pero el agua frena parejo los dos costados.
          - text: Si lo dejo pasar entre las ruedas
            note: Así los neumáticos no lo tocan. Es una de las formas de esquivarlo.
        explanation: El agua retiene las ruedas de un lado mientras las otras siguen libres, y eso tira del auto hacia el charco.
