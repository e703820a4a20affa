id: t6-rotondas-y-pistas-especiales
title: Rotondas y pistas especiales
pages:
  - key: rotondas
    title: Cómo pasar una rotonda
    body: |
      En una rotonda todos giran en el mismo sentido, con la isla central a su izquierda. Pasarla bien es cosa de hacer cada paso a tiempo.

      ### Para entrar

      Decide **lo antes posible** qué salida necesitas, porque de eso depende la pista por la que entras. Reduce la velocidad y **cede el paso a quienes ya circulan** por ella.

      Aquí no corre la regla de la derecha: los que van girando llegan por tu izquierda y aun así pasan primero. Lo mismo vale en una **minirrotonda**, por pequeña que sea. Una vez adentro, la preferencia es tuya frente a quienes esperan para entrar.

      ### Para salir

      Señaliza **a la derecha apenas pases la salida anterior** a la tuya.

      ![Un auto recorre una rotonda y enciende el intermitente derecho tras pasar la salida anterior a la suya](c6-rotonda-recorrido)

      Si señalizas antes, los demás creerán que sales por otra, y alguien puede entrar justo delante de ti. Si lo haces cuando ya vas saliendo, el aviso no le sirve a nadie. El intermitente de salida es siempre el derecho, aunque tu destino quede a la izquierda de donde entraste.
  - key: buses-y-ciclovias
    title: Pistas de buses y ciclovías
    body: |
      Algunas pistas están reservadas para ciertos vehículos. Que se vean vacías mientras tú estás en un taco es justamente la señal de que funcionan.

      ### Pistas de buses

      Son para la locomoción colectiva. Con tu auto puedes entrar únicamente cuando se cumplen **dos condiciones a la vez**:

      - En ese tramo, la línea que la separa es **segmentada**.
      - Entrar es **estrictamente necesario para virar**.

      ![Un auto entra a la pista de buses por el tramo segmentado, justo antes de virar](c6-pista-de-buses)

      No sirven para sobrepasar, para dejar a un pasajero ni para avanzar varias cuadras hasta tu esquina.

      ### Ciclovías

      Son de uso exclusivo de bicicletas y otros **ciclos**. Ningún otro vehículo puede usarlas, tampoco una moto pequeña. Una bicicleta con motor eléctrico auxiliar cuenta como ciclo si no supera los 250 watts y la ayuda se corta a los 25 km/h.

      Algunas ciclovías tienen topes o soleras, y otras apenas una línea pintada. **Las dos valen lo mismo.**
  - key: luces-de-pista
    title: Luces para una sola pista
    body: |
      No todas las luces que ves te hablan a ti. Algunas regulan una pista y dejan el resto de la calzada como estaba.

      ### Semáforos para buses

      Donde hay pistas exclusivas para el transporte público puede haber un semáforo aparte. Vale **únicamente para los vehículos que van por esa pista**. Sus colores significan lo de siempre, con una diferencia: **el verde puede ser reemplazado por blanco**. Si el bus de al lado parte y tu semáforo sigue en rojo, tú esperas.

      ### Equis y flechas sobre la calzada

      Para cerrar una pista por un tiempo se usan paneles luminosos colgados sobre ella, llamados señales de mensaje variable.

      ![Tres paneles sobre tres pistas: una equis roja y dos flechas verdes](c6-pista-cerrada)

      - Una **equis**, casi siempre roja: esa pista está cerrada. Cámbiate a una abierta.
      - Una **flecha**: esa pista está abierta al tránsito.

      La equis no es un semáforo en rojo. No te pide detenerte debajo a esperar, sino circular por otra pista.
  - key: horarios
    title: Vías que cambian con la hora
    body: |
      En las ciudades grandes, una misma calle puede tener reglas distintas según la hora. Haber pasado ayer por ahí no te asegura nada: **lee los días y horarios del letrero** cada vez.

      Una **vía reversible** cambia de **sentido** durante el día. Por ejemplo, en la mañana lleva el tránsito de norte a sur y más tarde, de sur a norte. Puede ser la calle completa o algunas de sus pistas. Si entras a la hora equivocada, vas contra el tránsito.

      ![Un letrero de vía reversible, con un sentido para la mañana y otro para el resto del día](c6-letrero-reversible)

      Una **vía exclusiva** cambia de **usuarios**. En las horas de más tránsito, toda su calzada queda para el transporte público. Dentro de ese horario no puedes circular por ella; fuera de él, sí.

      > No confundas pista con vía. La **pista** exclusiva reserva una parte de la calzada y te deja las demás. La **vía** exclusiva reserva la calzada entera.
  - key: pista-de-emergencia
    title: La pista de emergencia
    body: |
      En una bajada larga y empinada, un vehículo que pierde los frenos gana velocidad a cada metro. Para esos casos, algunas vías con **pendiente muy pronunciada** tienen una **pista de emergencia**: un desvío al costado, hecho para sacar al vehículo del camino y detenerlo.

      ![Un camino del que se desprende una pista corta y sin salida](c6-pista-de-emergencia)

      Un letrero la anuncia con anticipación e indica a cuántos metros está. Fíjate en él aunque tu auto ande bien: si el pedal deja de responder, ya sabrás hacia dónde ir.

      Su único propósito es recibir a un vehículo con una **falla en los frenos**, sea un camión, un bus o un auto. Por eso debe estar siempre despejada. No la uses para descansar, sacar fotos, cambiar un neumático ni dejar pasar a otros, porque en cualquier momento puede entrar alguien que no tiene cómo parar.

      > No es lo mismo que la pista prioritaria para vehículos de emergencia, que se demarca en algunas calles para ambulancias, Bomberos y policías.
concepts:
  - id: c6-entrar-a-rotonda
    title: Entrar a una rotonda
    rule: Al llegar a una rotonda o minirrotonda, reduce la velocidad y cede el paso a quienes ya circulan por ella.
    source: pp. 84, 94
    page: rotondas
    questions:
      - variation: 1
        situation: true
        text: Tú y el auto A llegarán al mismo punto a la vez. No hay letreros de prioridad. ¿Quién debe ceder?
        picture: c6-rotonda-entrada
        alt: Tu auto está por entrar a una rotonda. El auto A gira por ella y se acerca desde tu izquierda
        answer: Yo, porque A ya va girando
        wrong:
          - text: A, porque llego por su derecha
            note: En las rotondas no rige la regla de la derecha.
          - text: Yo, solo si A va señalizando
            note: Su preferencia no depende del intermitente.
        explanation: Quien entra cede a quien circula. Si fuera al revés, la rotonda se llenaría y nadie podría salir.
      - variation: 2
        situation: true
        text: En un cruce de barrio encuentras esta señal. ¿A quién le cedes el paso?
        picture: sign-RO-6d
        alt: Un disco azul con tres flechas blancas curvas que forman un círculo
        answer: A quienes ya estén rodeando el centro
        wrong:
          - text: A quienes vayan a entrar por mi derecha
            note: Esa es la regla de un cruce común sin señales.
          - text: A quienes vengan por la calle más ancha
            note: El ancho de las calles no cuenta; todos ceden al entrar.
        explanation: La señal indica una minirrotonda, y en ella rige la misma regla que en una rotonda grande.
      - variation: 3
        situation: true
        text: Mientras gira por una rotonda despejada, Valentina se detiene para dejar entrar a un auto que espera a su derecha. ¿Qué opinas?
        answer: Debió seguir, porque quien va a entrar es el que cede
        wrong:
          - text: Hizo lo correcto, porque se cede a la derecha
            note: Dentro de la rotonda, ella pasa antes que quienes esperan.
          - text: Debió seguir, salvo que fuera una minirrotonda
            note: En una minirrotonda también cede quien va a entrar.
        explanation: Los de atrás no esperan una detención dentro de la rotonda. Usar tu preferencia también te hace predecible.
  - id: c6-salir-de-rotonda
    title: Salir de una rotonda
    rule: Elige tu salida antes de entrar a la rotonda y señaliza a la derecha apenas pases la salida anterior a la tuya.
    source: p. 94
    page: rotondas
    questions:
      - variation: 1
        situation: true
        text: Seguirás el recorrido de la flecha. ¿En qué punto enciendes el intermitente derecho?
        picture: c6-rotonda-tres-puntos
        alt: Un recorrido hasta la tercera salida de una rotonda. A está en la entrada, B tras la primera salida y C tras la segunda
        answer: En el punto C
        wrong:
          - text: En el punto A
            note: Darías a entender que tomas la primera salida.
          - text: En el punto B
            note: Darías a entender que tomas la segunda salida.
        explanation: El intermitente derecho significa «salgo en la próxima». Por eso se enciende al dejar atrás la salida anterior a la tuya.
      - variation: 2
        situation: true
        text: La calle que buscas queda a la izquierda de donde entraste a la rotonda, y ya es la próxima salida. ¿Cómo avisas que sales?
        answer: Con el intermitente derecho
        wrong:
          - text: Con el intermitente izquierdo
            note: Aunque tu destino quedaba a la izquierda, de la rotonda se sale hacia la derecha.
          - text: Con mi posición, sin señalizar
            note: Ubicarte bien no reemplaza la señal de salida.
        explanation: Como giras con la isla a tu izquierda, todas las salidas quedan a tu derecha.
      - variation: 3
        situation: true
        text: Martín entra a una rotonda señalizando a la derecha, aunque saldrá recién en la tercera salida. ¿Qué puede provocar?
        answer: Que alguien entre delante de él, creyendo que ya sale
        wrong:
          - text: Que pierda la preferencia ante quienes van a entrar
            note: La conserva mientras circule por la rotonda; el problema es la confusión.
          - text: Nada, porque avisar antes es más seguro
            note: Un aviso demasiado temprano señala una salida equivocada.
        explanation: Quienes esperan deciden según su intermitente. Debió encenderlo después de pasar la segunda salida.
  - id: c6-entrar-a-pista-de-buses
    title: Pistas de buses
    rule: Entra a una pista de buses solo donde su línea es segmentada y si es estrictamente necesario para virar.
    source: p. 95
    page: buses-y-ciclovias
    questions:
      - variation: 1
        situation: true
        text: Vas en tu auto por una avenida con esta señal. ¿Para qué podrías entrar a la pista de la derecha, donde su línea es segmentada?
        picture: sign-RO-11a
        alt: Un disco azul con un auto a la izquierda y un bus a la derecha, sobre la leyenda SOLO BUSES
        answer: Para virar en esa esquina
        wrong:
          - text: Para dejar a un pasajero
            note: Una detención breve también estorba a los buses y no está permitida.
          - text: Para sobrepasar a un auto lento
            note: La pista de buses no sirve para sobrepasar.
        explanation: La única razón aceptada es un viraje que no podrías hacer sin pasar por esa pista.
      - variation: 2
        situation: true
        text: Doblarás a la derecha en la esquina y no viene ningún bus. ¿Dónde puedes pasarte a su pista?
        picture: c6-pista-de-buses-tramos
        alt: La línea de la pista de buses es continua en el tramo A y segmentada en el tramo B, junto a la esquina
        answer: Solo en el tramo B
        wrong:
          - text: En A o en B
            note: En A la línea es continua y no se traspasa, aunque vayas a virar.
          - text: En ninguno; viro desde mi pista
            note: El tramo segmentado existe para que vires desde el borde, sin cruzarte ante un bus.
        explanation: La línea se vuelve segmentada justo donde se permite entrar para preparar el viraje.
      - variation: 3
        situation: true
        text: En la Alameda, en hora punta, Hernán entra a la pista de buses por el tramo segmentado previo a una esquina, y vira en ella. ¿Actuó bien?
        answer: Sí, porque necesitaba esa pista para doblar
        wrong:
          - text: Sí, porque los tramos segmentados son de uso libre
            note: Aun en esos tramos, se entra únicamente si es necesario para virar.
          - text: No, porque a esa hora debía doblar desde su pista
            note: El permiso para entrar a virar no depende de la hora.
        explanation: Se cumplen las dos condiciones, línea segmentada y necesidad de virar. Si hubiera seguido de largo por esa pista, habría faltado la segunda.
  - id: c6-ciclovia-exclusiva
    title: Quién usa la ciclovía
    rule: Las ciclovías son solo para bicicletas y otros ciclos, aunque estén separadas apenas por una línea pintada.
    source: pp. 95, 162
    page: buses-y-ciclovias
    questions:
      - variation: 1
        situation: true
        text: El auto A espera para virar a la izquierda y no se ven ciclistas. ¿Puedes pasarlo usando la franja de la derecha?
        picture: c6-ciclovia-pintada
        alt: Tu auto está detrás del auto A. A la derecha hay una franja con bicicletas pintadas, sin topes
        answer: No, porque esa franja es exclusiva de los ciclos
        wrong:
          - text: Sí, porque a quien vira se le pasa por la derecha
            note: Eso requiere espacio en las pistas de vehículos; la ciclovía no cuenta.
          - text: Sí, porque la pisaría solo con dos ruedas
            note: Ocupar una parte también es usar la ciclovía.
        explanation: Una ciclovía marcada con pintura es tan exclusiva como una con separadores. Te toca esperar.
      - variation: 2
        text: ¿Cuál de estos vehículos puede circular por una ciclovía?
        answer: Una bicicleta con motor de 250 watts que se corta a 25 km/h
        wrong:
          - text: Una moto eléctrica, si no pasa de los 25 km/h
            note: Ir lento o no tener escape no convierte a una moto en un ciclo.
          - text: Una motoneta de reparto, si va a menos de 20 km/h
            note: Es un vehículo motorizado y debe ir por las pistas comunes.
        explanation: La ciclovía es para ciclos. Una bicicleta con motor auxiliar de hasta 250 watts, que deja de ayudar a los 25 km/h, cuenta como uno.
      - variation: 3
        text: Para quien va en auto, ¿qué diferencia hay entre una ciclovía con topes y una que tiene apenas una línea pintada?
        answer: Ninguna, porque ambas son exclusivas
        wrong:
          - text: La pintada es compartida, con preferencia del ciclista
            note: No es compartida; los autos no pueden usarla.
          - text: La pintada es exclusiva solo en horas punta
            note: Una ciclovía no tiene horario.
        explanation: La separación puede ser física o visual. Lo que reserva el espacio es que sea una ciclovía.
  - id: c6-luces-de-pista
    title: Luces de pistas especiales
    rule: El semáforo de buses y la equis o flecha sobre la calzada regulan solo su pista. La equis la cierra; la flecha o la luz blanca le dan paso.
    source: p. 80
    page: luces-de-pista
    questions:
      - variation: 1
        situation: true
        text: Te acercas a estos paneles luminosos. ¿Qué debes hacer?
        picture: c6-pista-cerrada
        alt: Tres pistas con un panel sobre cada una. Sobre la tuya hay una equis roja; sobre las otras, flechas verdes
        answer: Cambiarme al centro, porque mi pista está cerrada
        wrong:
          - text: Detenerme, porque mi pista espera su turno
            note: La equis no es una luz roja que se espera; indica que esa pista no se usa.
          - text: Seguir más lento, porque en mi pista hay congestión
            note: No es una advertencia; la pista está cerrada.
        explanation: Cada panel rige para la pista que tiene debajo. La equis cierra la tuya y las flechas muestran cuáles siguen abiertas.
      - variation: 2
        situation: true
        text: Esperas con luz roja junto a una pista exclusiva de buses. En el semáforo de esa pista se enciende una luz blanca. ¿Qué indica?
        answer: Que avanzan solo quienes van por esa pista
        wrong:
          - text: Que está por terminar el turno de los buses
            note: El blanco reemplaza al verde, no al amarillo.
          - text: Que se acerca un bus y hay que despejar el cruce
            note: No detecta buses; es la luz de paso de esa pista.
        explanation: En los semáforos del transporte público, el blanco puede hacer de verde. Tú sigues sujeto a tu propia luz roja.
      - variation: 3
        situation: true
        text: Al entrar a un túnel ves sobre tu pista un panel con una flecha verde que apunta hacia abajo. ¿Qué te informa?
        answer: Que mi pista está abierta al tránsito
        wrong:
          - text: Que en mi pista debo bajar la velocidad
            note: La flecha apunta a la pista; no habla de la velocidad.
          - text: Que mi pista lleva a la próxima salida
            note: Los destinos van en señales informativas, no en estos paneles.
        explanation: Estos paneles abren o cierran pistas según la necesidad del momento. Una pista cerrada mostraría una equis.
  - id: c6-vias-con-horario
    title: Vías con horario
    rule: Una vía reversible cambia de sentido según la hora, y una vía exclusiva se reserva al transporte público en ciertos horarios. Manda el letrero.
    source: pp. 95, 165
    page: horarios
    questions:
      - variation: 1
        situation: true
        text: Es martes hábil, son las 18:00 y quieres entrar a esta avenida. ¿Hacia dónde puedes circular por ella?
        picture: c6-letrero-reversible
        alt: Un letrero de vía reversible. Flecha a la izquierda, de lunes a viernes de 7:30 a 10:00; flecha a la derecha, el resto del tiempo
        answer: Solo hacia la derecha
        wrong:
          - text: Solo hacia la izquierda
            note: Ese sentido rige en la mañana, hasta las 10:00.
          - text: Hacia ambos lados
            note: Fuera del horario de la mañana, el letrero muestra un único sentido.
        explanation: Una vía reversible tiene un sentido distinto según la hora. A las 18:00 rige el del resto del tiempo.
      - variation: 2
        situation: true
        text: Una calle es vía exclusiva de transporte público de 7:30 a 10:00. Son las 9:00 y te serviría de atajo en tu auto. ¿Qué parte puedes usar?
        answer: Ninguna, hasta que termine el horario
        wrong:
          - text: La pista izquierda, lejos de los paraderos
            note: Una vía exclusiva reserva toda la calzada, no una pista.
          - text: Los tramos con línea segmentada
            note: Eso vale para entrar a virar en una pista de buses, no para recorrer una vía exclusiva.
        explanation: Durante su horario, la calzada completa queda para el transporte público. Después vuelve a ser de todos.
      - variation: 3
        text: ¿Qué caracteriza a una vía con tránsito reversible?
        answer: Que su sentido depende de la hora del día
        wrong:
          - text: Que tiene retornos para cambiar de sentido
            note: El nombre no se refiere a devolverse.
          - text: Que en horas punta queda para los buses
            note: Esa es una vía exclusiva.
        explanation: Se orienta hacia donde va la mayoría en cada horario. Por eso hay que leer el letrero antes de entrar.
  - id: c6-pista-de-emergencia
    title: La pista de emergencia
    rule: Las pistas de emergencia de las pendientes fuertes son para detener un vehículo al que le fallan los frenos.
    source: p. 95
    page: pista-de-emergencia
    questions:
      - variation: 1
        situation: true
        text: Bajando una cuesta, un letrero anuncia «Pista de emergencia a 200 m». ¿Para quién es esa pista?
        answer: Para quien se quedó sin frenos
        wrong:
          - text: Para ambulancias y Bomberos
            note: Esa es la pista prioritaria para vehículos de emergencia, que es otra cosa.
          - text: Para quien pinchó un neumático
            note: Un auto detenido ahí quedaría en el camino de otro que no puede parar.
        explanation: En una pendiente fuerte, un vehículo sin frenos no deja de acelerar. La pista le da un lugar donde detenerse.
      - variation: 2
        text: ¿Dónde es esperable encontrar un desvío sin salida como el de la imagen?
        picture: c6-pista-de-emergencia
        alt: De un camino se desprende una pista corta, de material suelto, que termina en una barrera
        answer: En una bajada muy pronunciada
        wrong:
          - text: Antes de un control de camiones
            note: No es una zona de pesaje ni de revisión.
          - text: En una recta larga y monótona
            note: No es un área de descanso.
        explanation: Es una pista de emergencia. Se construye donde una falla de frenos sería más grave.
      - variation: 3
        situation: true
        text: En plena bajada, una familia estaciona en la pista de emergencia porque un niño se mareó. ¿Cuál es el principal problema?
        answer: Que puede entrar un vehículo incapaz de detenerse
        wrong:
          - text: Que puede necesitarla una ambulancia para pasar
            note: No es una pista de circulación para vehículos de emergencia.
          - text: Que puede necesitarla quien pinche un neumático
            note: Tampoco es para cambiar un neumático; debe estar siempre vacía.
        explanation: Quien entra ahí viene sin frenos y no puede esquivar nada. La pista tiene que estar siempre libre.
