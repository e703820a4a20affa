id: t9-frenadas
title: Frenadas de emergencia
pages:
  - key: con-abs
    title: Frenar fuerte con ABS
    body: |
      La mejor frenada de emergencia es la que no necesitas, porque guardaste distancia y miraste lejos. Pero un día alguien se cruzará, y la técnica correcta depende de si tu auto tiene **frenos ABS**. Averígualo antes de manejarlo.

      Con ABS es simple:

      1. Pisa el freno **con toda tu fuerza**.
      2. **Mantén esa presión hasta el final.** No aflojes ni bombees.
      3. Sigue dirigiendo. El sistema libera por sí mismo las ruedas que se bloquean, y por eso el volante responde.

      Sentirás que **el pedal tiembla**. No es una falla: es el ABS trabajando. El error típico es asustarse y levantar el pie justo cuando más freno hace falta.

      > Con o sin ABS, en un auto mecánico pisa el **embrague antes de detenerte por completo**. Así el motor no se apaga cuando bajan las revoluciones.
  - key: sin-abs
    title: Frenar fuerte sin ABS
    body: |
      Sin ABS, el trabajo de evitar que las ruedas se bloqueen lo hace tu pie. Una rueda bloqueada patina: frena peor y no obedece al volante.

      Empieza igual, pisando **con energía**. Después, a medida que el auto pierde velocidad, ve **quitando fuerza de a poco**. Es lo contrario de lo que pide el instinto, que es partir suave y apretar al final.

      ![Dos gráficos de la fuerza sobre el pedal. Con ABS sube de golpe y se mantiene; sin ABS sube de golpe y baja de a poco](c9-fuerza-pedal)

      Si oyes chirriar los neumáticos y el auto se desliza, las ruedas se bloquearon. Entonces:

      - **Afloja ligeramente** el pedal, lo justo para que vuelvan a girar y a agarrarse al pavimento.
      - En seco no hace falta soltarlo del todo, y así sigues frenando.
      - No pises más fuerte, porque seguirías patinando.

      En cuanto las ruedas giran de nuevo recuperas la dirección, y puedes seguir frenando hasta detenerte.

      > Con lluvia el agarre es mucho menor. Si el auto patina sobre mojado, suelta el freno por completo hasta que las ruedas vuelvan a girar.
  - key: falla-total
    title: Si te quedas sin frenos
    body: |
      Pisas el freno y el pedal se va **hasta el fondo, sin resistencia**. Todavía tienes varios recursos. Úsalos en orden, y pasa al siguiente si el anterior no funciona:

      1. **Bombea el pedal:** písalo y suéltalo varias veces. Si el problema es aire en el sistema, los frenos vuelven.
      2. Si vienes frenando mucho en una bajada larga, pueden estar **recalentados**. **Suelta el pedal** para que se ventilen y frena con el motor.
      3. Acércate al **borde derecho** y avisa con las luces de emergencia o la bocina.
      4. Sin acelerar, **baja los cambios de uno en uno**, tan pronto como puedas. El motor irá reteniendo el auto.
      5. Usa el **freno de mano con suavidad y de a poco**. Un tirón bloquea las ruedas y te hace perder el control.

      > No pongas neutro ni dejes pisado el embrague: el motor es el mejor freno que te queda.
  - key: ultimo-recurso
    title: El último recurso
    body: |
      Bombeaste el pedal, bajaste cambios, probaste con el freno de mano y el auto sigue sin detenerse. Quedan dos salidas, en este orden:

      1. Busca una **pista de emergencia**. Son desvíos construidos junto a algunas bajadas para detener con seguridad a un vehículo sin frenos, sea un camión o un auto.
      2. Si no hay una y el **peligro es inminente**, **roza el costado del auto** contra el borde de un cerro, unos arbustos, la cuneta o una defensa caminera. La idea es perder velocidad raspando de lado, no chocar de frente.

      Mientras tanto, **sujeta el volante con firmeza**.

      > **No apagues el motor.** Puede parecer una forma de parar, y quizá hayas oído ese consejo, pero con el motor apagado puedes perder la **dirección asistida**. Te quedarías sin frenos y, además, casi sin poder doblar.
concepts:
  - id: c9-frenada-con-abs
    title: Frenada fuerte con ABS
    rule: Con ABS, pisa el freno con energía y mantén la presión máxima hasta el final, aunque el pedal tiemble.
    source: p. 145
    page: con-abs
    questions:
      - variation: 1
        situation: true
        text: Frenas a fondo en un auto con ABS porque se cruzó un caballo, y el pedal empieza a temblar bajo tu pie. ¿Qué haces?
        answer: Mantienes el pedal pisado a fondo
        wrong:
          - text: Aflojas un poco la presión
            note: Eso se hace sin ABS cuando las ruedas patinan; aquí alargaría la frenada.
          - text: Sueltas y vuelves a pisar
            note: Cada vez que sueltas el pedal, el auto deja de frenar.
        explanation: El temblor indica que el ABS está funcionando. Necesita que mantengas la presión para frenar al máximo.
      - variation: 2
        situation: true
        text: Tu tío aprendió a manejar hace 40 años y, en una emergencia, bombea el freno de su auto nuevo con ABS. ¿Qué consigue con eso?
        answer: Recorrer más metros antes de parar
        wrong:
          - text: Conservar mejor el control de la dirección
            note: El ABS ya le permite dirigir con el pedal a fondo.
          - text: Evitar que el sistema se recaliente
            note: El recalentamiento viene de frenar mucho rato en bajada, no de una frenada.
        explanation: El ABS libera por sí mismo las ruedas que se bloquean. Al bombear, lo único que se agrega son instantes sin freno.
      - variation: 3
        text: En una frenada fuerte con un auto mecánico con ABS, ¿cómo se usan los pedales?
        answer: Freno a fondo, y embrague antes de que el auto se detenga
        wrong:
          - text: Freno a fondo, y embrague ya con el auto detenido
            note: Para entonces el motor se habrá apagado por falta de revoluciones.
          - text: Embrague a fondo, y freno de menos a más
            note: Partir suave desperdicia los primeros metros, que son los más rápidos.
        explanation: El freno va al máximo de principio a fin, y el embrague se pisa antes de parar para que el motor no se apague.
  - id: c9-frenada-sin-abs
    title: Frenada fuerte sin ABS
    rule: Sin ABS, pisa con energía y ve quitando fuerza a medida que baja la velocidad; si las ruedas se bloquean, afloja ligeramente.
    source: p. 145
    page: sin-abs
    questions:
      - variation: 1
        situation: true
        text: Tu auto no tiene ABS y debes hacer una frenada fuerte. ¿Qué gráfico muestra cómo aplicar la fuerza sobre el pedal?
        picture: c9-tres-frenadas
        alt: Tres gráficos. En A la fuerza crece de a poco; en B sube de golpe y se mantiene, y en C sube de golpe y baja de a poco
        answer: El gráfico C
        wrong:
          - text: El gráfico A
            note: Partir suave desperdicia metros, y apretar al final facilita el bloqueo.
          - text: El gráfico B
            note: Mantener la presión máxima es la técnica para autos con ABS.
        explanation: Sin ABS se empieza con energía y se va aliviando el pedal a medida que baja la velocidad, para que las ruedas no se bloqueen.
      - variation: 2
        situation: true
        text: En pavimento seco, frenas de golpe en una camioneta sin ABS. Los neumáticos chirrían y empiezas a deslizarte derecho. ¿Qué haces con el pedal de freno?
        answer: Lo aflojas ligeramente
        wrong:
          - text: Lo mantienes a fondo
            note: Sin ABS, las ruedas seguirían bloqueadas y patinando.
          - text: Lo cambias por el freno de mano
            note: El freno de mano puede bloquear las ruedas traseras y hacer girar la camioneta.
        explanation: Basta quitar un poco de presión para que las ruedas giren y recuperen la adherencia sin dejar de frenar.
      - variation: 3
        text: En una frenada fuerte sin ABS, ¿para qué se va aliviando el pedal a medida que el auto pierde velocidad?
        answer: Para que las ruedas no dejen de girar
        wrong:
          - text: Para que el motor no se apague
            note: Eso se evita pisando el embrague antes de detenerse.
          - text: Para que los frenos no se calienten
            note: Una sola frenada no los recalienta; el riesgo es el bloqueo.
        explanation: Una rueda bloqueada patina, y así frena peor y no responde al volante. Sin ABS, evitarlo depende de tu pie.
  - id: c9-falla-frenos
    title: Falla total de frenos
    rule: Si fallan los frenos, bombea el pedal, déjalos enfriar si se recalentaron, acércate a la derecha, baja cambios de uno en uno y usa suavemente el freno de mano.
    source: p. 146
    page: falla-total
    questions:
      - variation: 1
        situation: true
        text: En un camino plano pisas el freno y el pedal se va hasta el fondo, sin resistencia. ¿Qué intentas primero?
        answer: Pisar y soltar el pedal varias veces
        wrong:
          - text: Subir de a poco el freno de mano
            note: Es un recurso válido, pero viene después de bombear y de bajar cambios.
          - text: Mantenerlo pisado con fuerza
            note: Si el pedal no ofrece resistencia, sostenerlo abajo no frena nada.
        explanation: Si la falla se debe a aire en el sistema, bombear el pedal hace que los frenos vuelvan a funcionar.
      - variation: 2
        situation: true
        text: Bajas de Farellones frenando en cada curva, hasta que los frenos dejan de responder. Bombear el pedal no sirvió. ¿Qué haces ahora?
        answer: Sueltas el pedal y reduces los cambios uno a uno
        wrong:
          - text: Mantienes el pedal a fondo y reduces los cambios
            note: Con el pedal pisado, los frenos recalentados no pueden ventilarse.
          - text: Sueltas el pedal y pasas directo a primera
            note: Los cambios se bajan en secuencia, sin saltarse ninguno.
        explanation: Tras una bajada larga lo probable es un sobrecalentamiento. Los frenos necesitan enfriarse mientras el motor retiene el auto.
      - variation: 3
        situation: true
        text: Te quedaste sin frenos. Ya bombeaste el pedal y bajaste los cambios, pero el auto sigue avanzando. ¿Cómo usas el freno de mano?
        answer: De a poco, con el cambio puesto
        wrong:
          - text: De a poco, después de poner neutro
            note: En neutro pierdes el freno de motor, que es lo que más te retiene.
          - text: A fondo, sujetando firme el volante
            note: Un tirón puede bloquear las ruedas, por firme que lleves el volante.
        explanation: Una rueda bloqueada pierde adherencia. Aplicado con suavidad y de a poco, el freno de mano quita velocidad sin hacerte patinar.
  - id: c9-ultimo-recurso
    title: Cuando nada detiene el auto
    rule: Si nada funciona, busca una pista de emergencia o, ante un peligro inminente, roza el auto contra un costado, sin apagar el motor.
    source: p. 146
    page: ultimo-recurso
    questions:
      - variation: 1
        situation: true
        text: Bajas una cuesta sin frenos y tu acompañante te grita que apagues el motor. ¿Cuál es el principal motivo para no hacerle caso?
        answer: Puedes perder la dirección asistida
        wrong:
          - text: Puedes romper la caja de cambios
            note: El problema no es un daño mecánico, sino conservar el control del auto.
          - text: Puedes quedarte sin el freno de mano
            note: El freno de mano no depende de que el motor esté encendido.
        explanation: Con el motor apagado el volante puede ponerse muy duro, justo cuando dirigir es lo único que te queda.
      - variation: 2
        situation: true
        text: Vas sin frenos, ya probaste todo y no hay pista de emergencia. Más abajo hay una fila de autos detenidos y, a tu derecha, una defensa caminera. ¿Qué haces?
        answer: Rozas la defensa de lado, con el motor encendido
        wrong:
          - text: Rozas la defensa de lado, con el motor apagado
            note: Al apagarlo podrías perder la dirección asistida en plena maniobra.
          - text: Te orillas sin tocar la defensa y apagas el motor
            note: Así no alcanzas a parar, y además puedes perder la dirección asistida.
        explanation: Ante un peligro inminente, raspar el costado quita velocidad de a poco. El motor sigue andando para que conserves la dirección.
      - variation: 3
        text: Un auto baja sin frenos y ni los cambios ni el freno de mano lo detienen. El camino está despejado. ¿Cuál es el siguiente recurso?
        answer: Buscar una pista de emergencia
        wrong:
          - text: Rozar el borde del cerro
            note: Eso se reserva para un peligro inminente, cuando no queda otra salida.
          - text: Cortar el contacto del motor
            note: Apagar el motor no es parte de la secuencia, porque compromete la dirección.
        explanation: La pista de emergencia está hecha para detener con seguridad a cualquier vehículo, y por eso va antes que rozar un obstáculo.
