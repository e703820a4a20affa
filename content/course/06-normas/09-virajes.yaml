id: t6-virajes
title: Virajes
pages:
  - key: elegir-pista
    title: Elige tu pista con tiempo
    body: |
      Cuando hay varias pistas en tu sentido, el viraje se prepara desde lejos. Toma **la pista del lado hacia el que vas a doblar**. Si seguirás derecho, usa la que más te convenga.

      Cerca de los cruces suele haber **flechas pintadas** que muestran qué maniobras se permiten desde cada pista. Son obligatorias por sí solas, sin un letrero que las acompañe, y no dan preferencia a nadie.

      ![Tres pistas antes de un cruce, una con flecha de viraje a la izquierda y dos con flechas rectas](c6-pista-con-flecha)

      Si tu pista tiene únicamente una flecha de viraje y ya no alcanzas a cambiarte, **vira y retoma tu ruta después**. Los demás cuentan con que harás lo que indica la flecha, y detenerte a esperar un hueco bloquea a quienes vienen detrás.

      Hay otras flechas, **inclinadas hacia la pista vecina**, que se repiten una tras otra. Esas te piden abandonar tu pista e incorporarte a la de al lado, como ocurre al final de una pista de aceleración.
  - key: derecha
    title: Virar a la derecha
    body: |
      Un buen viraje empieza mucho antes de la esquina. El lugar que ocupas en la calzada les cuenta a los demás hacia dónde vas, igual que el intermitente.

      1. Señaliza al menos 30 metros antes.
      2. Acércate **todo lo posible al borde derecho**. Si hay una ciclovía, no la invadas: quédate junto al elemento que la separa.
      3. Revisa los espejos por si viene una bicicleta, y cede a los peatones que cruzan.
      4. Gira **cerrado**, cerca de la cuneta, sin abrirte antes ni después.
      5. Ya en la otra calle, elige la pista que te convenga y apaga el señalizador.

      ![Un auto vira a la derecha pegado a la esquina](c6-viraje-derecha)

      ### Cuando vira un vehículo grande

      Un camión o un bus puede necesitar **más de una pista** para doblar. A veces se abre hacia la izquierda para virar a la derecha, o invade parte de la calle a la que entra.

      Si vas detrás, o llegas por la calle que va a ocupar, **detente y espera a que termine**. El hueco que deja a su costado se cierra a medida que gira.
  - key: izquierda
    title: Virar a la izquierda
    body: |
      Es el viraje más delicado, porque cruzas el camino de quienes vienen de frente. Mira los espejos con bastante anticipación, señaliza al menos 30 metros antes y fíjate en los peatones.

      **Desde dónde partes.** En una vía de doble tránsito, acércate al eje **sin traspasarlo**. Si hay varias pistas en tu sentido, toma con tiempo la de la izquierda.

      **Dónde terminas** depende de la calle a la que entras:

      | Si la calle es | Entras por |
      | --- | --- |
      | De doble tránsito | El lado derecho de su eje |
      | De un solo sentido | La pista de tu izquierda |

      ![Un auto vira a la izquierda y entra por el lado derecho del eje de la otra calle](c6-viraje-izquierda)

      Si el vehículo que viene de frente también virará a su izquierda, busca la mirada de quien lo conduce. Lo más fácil es que cada uno doble **por delante del otro**, sin llegar a cruzarse. Rodearse por detrás también está permitido, pero casi no se usa.

      En algunos cruces este viraje se prohíbe, y un letrero te muestra una ruta alternativa alrededor de la manzana.
  - key: esperar
    title: Esperar o renunciar al viraje
    body: |
      Cuesta mucho calcular la velocidad de un vehículo que viene de frente. Si dudas de alcanzar a virar a la izquierda, déjalo pasar.

      Espera **unos metros antes de la intersección**, con el auto paralelo al eje y **las ruedas derechas**. Gran parte de los siniestros de este viraje son **choques por atrás**. Con las ruedas derechas, el golpe te empuja por tu propia pista. Con las ruedas giradas, o el auto en diagonal, te lanza contra quienes vienen de frente.

      ![Un auto que espera en diagonal recibe un golpe por atrás y sale hacia la pista contraria](c6-golpe-por-atras)

      Mientras esperas, vigila ambos frentes: el tránsito contrario y el que se acerca por detrás.

      ### Si no ves bien

      Cuando un vehículo u otro objeto te tapa la vista, **detente y luego avanza muy lento** hasta ver por completo.

      Y a veces lo correcto es **no virar**. Si el desvío queda junto a una loma o cerca de una curva con poca visibilidad, puede haber alguien oculto a pocos segundos de ti. Sigue de largo y vuelve desde un lugar con buena vista.
  - key: en-u
    title: El viraje en U
    body: |
      Virar en U es dar media vuelta para regresar por donde venías. No necesitas un letrero que lo autorice. Mientras nada lo prohíba, puedes hacerlo:

      - En vías de doble tránsito **sin línea central continua**.
      - En avenidas con **bandejón central**.

      ![Un auto da media vuelta a mitad de cuadra, donde la línea central es segmentada](c6-viraje-en-u)

      Es una maniobra lenta, que te deja atravesado en la calzada. Antes de empezar, mira los espejos, señaliza y asegúrate de tener vista y espacio suficientes.

      ### Dónde está prohibido

      - En las **intersecciones** de calles y caminos, tengan o no semáforo.
      - En los **pasos de peatones**, aunque estén vacíos.
      - Donde una señal o la demarcación lo prohíba.
      - A **menos de 200 metros** de una curva, una cima o gradiente, un cruce ferroviario, un puente, un túnel o un viaducto.

      > Los 200 metros se cuentan hacia ambos lados. Da igual si el puente o la curva está por delante o si acabas de dejarlo atrás.
concepts:
  - id: c6-flechas-pintadas
    title: Flechas en el pavimento
    rule: Las flechas pintadas indican las maniobras permitidas desde cada pista, o que debes abandonarla, y son obligatorias.
    source: pp. 83, 90, 94
    page: elegir-pista
    questions:
      - variation: 1
        situation: true
        text: Querías seguir derecho, pero llegaste así a la esquina y ya no puedes cambiarte de pista. ¿Qué haces?
        picture: c6-pista-con-flecha
        alt: Tres pistas en un mismo sentido. La tuya tiene pintada una flecha que dobla a la izquierda; las otras, flechas rectas
        answer: Viro a la izquierda y retomo mi ruta más adelante
        wrong:
          - text: Sigo derecho después de ceder el paso al de al lado
            note: Ceder el paso no habilita una maniobra que tu pista no permite.
          - text: Espero ahí, señalizando, hasta poder seguir derecho
            note: Bloquearías a quienes usan la pista para lo que fue marcada.
        explanation: La flecha de tu pista es una orden. Los demás cuentan con que virarás, y una vuelta de más cuesta poco.
      - variation: 2
        situation: true
        text: En tu pista aparecen estas flechas, una tras otra. ¿Qué te indican?
        picture: c6-flechas-inclinadas
        alt: En tu pista, la de la derecha, hay flechas pintadas en diagonal hacia la izquierda
        answer: Que debo pasarme a la pista de al lado
        wrong:
          - text: Que viene una curva hacia la izquierda
            note: Las curvas se anuncian con señales de advertencia.
          - text: Que desde aquí se permite adelantar
            note: Eso lo dice el tipo de línea, no una flecha.
        explanation: Las flechas inclinadas mandan abandonar la pista, como ocurre al final de una pista de aceleración.
      - variation: 3
        text: ¿Qué valor tiene una flecha de viraje pintada en una pista, si ningún letrero la acompaña?
        answer: Obliga a todos los que van por esa pista
        wrong:
          - text: Recomienda una ruta, sin llegar a obligar
            note: No es un consejo; marca la maniobra permitida.
          - text: Da preferencia a quienes viran desde ahí
            note: Quien vira sigue sin preferencia sobre peatones y otros vehículos.
        explanation: Las demarcaciones son señales de tránsito por sí mismas. No necesitan un letrero que las confirme.
  - id: c6-viraje-derecha
    title: El viraje a la derecha
    rule: Para virar a la derecha, ubícate y gira lo más cerca posible del borde derecho o, si hay ciclovía, de su separador.
    source: p. 91
    page: derecha
    questions:
      - variation: 1
        situation: true
        text: Vas a entrar a una calle de un solo sentido, y tres cuadras después doblarás a la izquierda. ¿Qué trayectoria corresponde ahora?
        picture: c6-derecha-dos-trayectorias
        alt: Tu auto vira a la derecha. La trayectoria A termina en la pista más lejana y la B, en la más cercana a la esquina
        answer: La B
        wrong:
          - text: La A
            note: La pista se elige después de virar, no durante el giro.
          - text: Cualquiera de las dos
            note: El viraje a la derecha se hace junto a la cuneta.
        explanation: Se gira lo más cerca posible del borde derecho. Una vez en la otra calle, buscas la ubicación que te sirva.
      - variation: 2
        situation: true
        text: Virarás a la derecha en una calle que tiene esta señal y una ciclovía separada con topes. ¿Dónde te ubicas antes de la esquina?
        picture: sign-RO-13b
        alt: Un disco azul dividido por una línea vertical, con un auto a la izquierda y una bicicleta a la derecha
        answer: En mi pista, junto a los topes
        wrong:
          - text: En la ciclovía, junto a la solera
            note: La ciclovía no se ocupa, tampoco para preparar un viraje.
          - text: En mi pista, lo más lejos de los ciclistas
            note: Si te abres, parecerá que vas a seguir derecho o a la izquierda.
        explanation: Con una ciclovía a tu derecha, el separador hace de borde. Te acercas a él y revisas que no vengan ciclistas.
      - variation: 3
        situation: true
        text: Antes de doblar a la derecha en su auto, Óscar señaliza y se abre un poco a la izquierda para girar más cómodo. ¿Cuál es el problema?
        answer: Que su posición anuncia lo contrario de lo que hará
        wrong:
          - text: Que debió señalizar primero hacia la izquierda
            note: El error es abrirse; otra señal confundiría todavía más.
          - text: Ninguno, mientras no se salga de su propia pista
            note: Aun dentro de su pista debe acercarse al borde derecho.
        explanation: La ubicación también comunica. Al abrirse deja un hueco por el que una moto o una bicicleta puede intentar pasar.
  - id: c6-viraje-vehiculo-grande
    title: Cuando vira un vehículo grande
    rule: Un vehículo grande puede necesitar más de una pista para virar. Detente y espera a que termine.
    source: p. 84
    page: derecha
    questions:
      - variation: 1
        situation: true
        text: Cerca de la esquina, el camión se ubica y señaliza como ves. ¿Qué es lo más probable?
        picture: c6-camion-se-abre
        alt: Delante de ti, un camión se ha corrido hacia la izquierda y lleva encendidos los intermitentes derechos
        answer: Que vire a la derecha, cerrando el hueco
        wrong:
          - text: Que vire a la izquierda y haya señalizado mal
            note: Abrirse hacia el lado opuesto es normal en un vehículo largo.
          - text: Que me esté dejando pasar por la derecha
            note: Ese espacio es el que necesita para girar.
        explanation: Un camión se abre para que su parte trasera no se suba a la esquina. Quédate atrás hasta que complete el viraje.
      - variation: 2
        situation: true
        text: Estás por llegar a una esquina cuando un bus empieza a doblar hacia tu calle y ocupa parte de tu pista. ¿Qué haces?
        answer: Paro donde estoy hasta que termine
        wrong:
          - text: Avanzo hasta la línea de detención y paro
            note: Justo ahí está el espacio que el bus necesita.
          - text: Sigo despacio, bien pegado a la solera
            note: Puedes quedar atrapado entre el bus y la acera.
        explanation: El bus no puede girar más cerrado. Si te detienes antes, le dejas lugar para enderezarse.
      - variation: 3
        situation: true
        text: Vas detrás de un camión con acoplado, que ocupa parte de las dos pistas mientras dobla a la derecha. ¿Qué corresponde hacer?
        answer: Quedarme atrás hasta que termine de virar
        wrong:
          - text: Pasarlo despacio por el espacio de su izquierda
            note: Su parte trasera barre más de una pista y puede cerrarte ese espacio.
          - text: Doblar con cuidado a su lado, junto a la cuneta
            note: Ese hueco se cierra a medida que el acoplado gira.
        explanation: El espacio que barre un vehículo largo al girar puede superar el ancho de una pista. Cuenta con eso y espera.
  - id: c6-viraje-izquierda
    title: El viraje a la izquierda
    rule: Vira a la izquierda desde junto al eje. Termina a la derecha del eje si la otra vía es de doble tránsito, o en la pista izquierda si es de un sentido.
    source: pp. 92-93
    page: izquierda
    questions:
      - variation: 1
        situation: true
        text: Viras a la izquierda hacia una calle de un solo sentido. ¿Por cuál trayectoria debes entrar?
        picture: c6-izquierda-dos-trayectorias
        alt: La trayectoria A termina en la pista derecha de la nueva calle y la B, en su pista izquierda
        answer: Por la B, que da a la pista más cercana
        wrong:
          - text: Por la A, que da a la pista de la derecha
            note: Eso vale cuando la calle es de doble tránsito.
          - text: Por la que tenga menos vehículos
            note: La pista de llegada está fijada; después puedes cambiarte.
        explanation: En una vía de sentido único, el viraje a la izquierda termina en la pista izquierda, sin cruzar las demás.
      - variation: 2
        situation: true
        text: Vas por una calle ancha de doble tránsito y doblarás a la izquierda en la próxima esquina. ¿Dónde te ubicas?
        answer: Junto a la línea central
        wrong:
          - text: Junto al borde derecho
            note: Desde ahí te cruzarías también ante quienes vienen detrás.
          - text: Sobre la línea central
            note: Invadirías el espacio de quienes vienen de frente.
        explanation: Al costado derecho del eje muestras tu intención y estorbas lo menos posible, sin ocupar el sentido contrario.
      - variation: 3
        situation: true
        text: Desde una calle de un solo sentido viras a la izquierda hacia una de doble tránsito. ¿Dónde debe quedar tu auto?
        answer: Pasado el eje de la nueva calle, a su derecha
        wrong:
          - text: En la pista más cercana a la esquina que rodeo
            note: En una calle de doble tránsito, esa pista es del sentido contrario.
          - text: Sobre el eje, hasta comprobar que hay espacio
            note: El espacio se comprueba antes de entrar a la intersección.
        explanation: La primera mitad de esa calzada es de quienes vienen en contra. Tienes que atravesarla antes de completar el giro.
  - id: c6-espera-para-virar
    title: La espera para virar
    rule: Si debes esperar para virar a la izquierda, hazlo unos metros antes de la intersección, con el auto y las ruedas derechos.
    source: pp. 92-93
    page: esperar
    questions:
      - variation: 1
        situation: true
        text: Te detuviste para virar a la izquierda y esperas que pase el tránsito contrario. ¿Cómo dejas las ruedas delanteras?
        answer: Apuntando hacia adelante
        wrong:
          - text: Giradas a la izquierda
            note: Un golpe por atrás te lanzaría a la pista contraria.
          - text: Giradas hacia la cuneta
            note: Eso se hace al estacionar en bajada.
        explanation: Si te chocan por atrás, el auto sale hacia donde apuntan las ruedas. Derechas, te mantienen en tu pista.
      - variation: 2
        text: El auto A espera así para virar. ¿Cuál es el mayor riesgo de esa posición?
        picture: c6-espera-en-diagonal
        alt: El auto A está detenido en diagonal junto al eje, señalizando a la izquierda, con tránsito en ambos sentidos
        answer: Que un golpe por atrás termine en un choque frontal
        wrong:
          - text: Que quienes lo siguen dejen de ver su intermitente
            note: La señal sigue a la vista; el peligro es hacia dónde apunta el auto.
          - text: Que pierda su preferencia sobre el tránsito contrario
            note: Quien vira no tiene ninguna preferencia que perder.
        explanation: En diagonal, cualquier empujón lo mete en la pista contraria. Por eso se espera paralelo al eje.
      - variation: 3
        situation: true
        text: Quieres doblar a la izquierda, pero viene una fila de autos de frente y tendrás que parar. ¿Dónde lo haces?
        answer: Unos metros antes de la intersección
        wrong:
          - text: En el centro de la intersección
            note: Se entra recién cuando hay tiempo y espacio para completar el viraje.
          - text: En la orilla derecha, fuera del flujo
            note: Desde ahí tendrías que cruzar los dos sentidos.
        explanation: Esperando antes del cruce, junto al eje, no lo bloqueas y puedes mantener el auto derecho.
  - id: c6-virar-sin-visibilidad
    title: Virar con poca visibilidad
    rule: No vires a la izquierda sin visión plena. Si algo te tapa, detente y asómate lento; junto a una loma o curva ciega, renuncia al viraje.
    source: pp. 92-93
    page: esperar
    questions:
      - variation: 1
        situation: true
        text: La entrada a la parcela que buscas queda a tu izquierda, justo antes de la cima de una loma. ¿Qué es lo indicado?
        answer: Seguir de largo y volver desde otro lugar
        wrong:
          - text: Parar junto al eje, con las ruedas derechas, y virar
            note: Así se espera donde hay buena vista; aquí alguien puede asomar mientras cruzas.
          - text: Señalizar desde lejos y virar muy despacio
            note: Quien viene oculto tras la cima no ve tu señal, y te encontraría atravesado.
        explanation: La loma esconde a los vehículos hasta que están encima. Ahí conviene renunciar al viraje a la izquierda.
      - variation: 2
        situation: true
        text: Vas a virar a la izquierda, pero un camión detenido enfrente te tapa la otra pista del sentido contrario. ¿Cómo procedes?
        answer: Paro y me asomo de a poco hasta ver bien
        wrong:
          - text: Espero a que su conductor me dé el paso y viro
            note: Su seña no asegura que la pista oculta esté libre.
          - text: Viro despacio y de corrido, señalizando
            note: Aunque vayas lento, entrarías a la pista oculta sin haberla visto.
        explanation: Avanzar muy lento te va abriendo la vista y te deja frenar si aparece alguien.
      - variation: 3
        text: ¿En cuál de estos lugares conviene renunciar a un viraje a la izquierda, aunque no esté prohibido?
        answer: En un desvío cercano a una curva cerrada
        wrong:
          - text: En un cruce urbano que no tiene semáforo
            note: Con buena vista, basta con ceder el paso.
          - text: En una recta rural con máxima de 100 km/h
            note: Con buena vista, basta con señalizar desde lejos y ubicarse bien.
        explanation: Para virar necesitas ver que nadie llegará mientras cruzas. Una curva cerrada te quita esa certeza.
  - id: c6-viraje-en-u
    title: Dónde virar en U
    rule: Puedes virar en U en vías de doble tránsito sin línea continua y en avenidas con bandejón, salvo prohibición. Nunca en intersecciones ni pasos de peatones.
    source: p. 94
    page: en-u
    questions:
      - variation: 1
        situation: true
        text: Necesitas devolverte por esta calle recta y plana. No hay letreros ni tránsito. ¿En qué punto puedes virar en U?
        picture: c6-tres-puntos-para-u
        alt: El punto A está a mitad de cuadra, con línea segmentada; el B, en un paso de cebra; el C, en una intersección
        answer: En el punto A
        wrong:
          - text: En el punto B
            note: En un paso de peatones está prohibido, aunque esté vacío.
          - text: En el punto C
            note: Hay más espacio, pero en las intersecciones está prohibido.
        explanation: A mitad de cuadra y con línea segmentada la maniobra se permite, porque no sorprende a peatones ni a quienes salen de otra calle.
      - variation: 2
        situation: true
        text: Buscas dónde devolverte por una avenida con bandejón. Esta abertura tiene la señal de la imagen; la siguiente, a mitad de cuadra y en plena recta, no tiene ninguna. ¿Dónde puedes hacerlo?
        picture: sign-RPO-2c
        alt: Un círculo rojo con una flecha que sube, da media vuelta y baja, cruzada por una diagonal
        answer: En la siguiente, porque ahí nada lo prohíbe
        wrong:
          - text: En ninguna, porque nada lo autoriza
            note: No se necesita autorización; basta con que no esté prohibido.
          - text: En la próxima esquina que tenga semáforo
            note: En las intersecciones no se vira en U, tengan o no semáforo.
        explanation: En las avenidas con bandejón se puede virar en U, salvo donde se prohíbe expresamente, como en la abertura que tiene esta señal.
      - variation: 3
        text: A mitad de cuadra, en una calle recta y plana de doble tránsito, ¿qué hace falta para poder virar en U?
        answer: Que el eje no sea continuo y nada lo prohíba
        wrong:
          - text: Que un letrero lo autorice de manera expresa
            note: Es al revés; se puede mientras no esté prohibido.
          - text: Que existan al menos dos pistas por sentido
            note: No se exige un número de pistas, sino espacio suficiente.
        explanation: La media vuelta obliga a traspasar el eje, así que una línea continua la impide igual que una señal.
  - id: c6-distancia-viraje-en-u
    title: Distancias del viraje en U
    rule: No vires en U a menos de 200 metros de una curva, cima, gradiente, cruce ferroviario, puente, túnel o viaducto.
    source: p. 94
    page: en-u
    questions:
      - variation: 1
        situation: true
        text: Acabas de salir de un túnel y notas que vas en la dirección equivocada. ¿Cuánto debes alejarte, como mínimo, para virar en U?
        answer: 200 metros
        wrong:
          - text: 100 metros
            note: Es la mitad de lo exigido.
          - text: 300 metros
            note: Puedes alejarte más, pero el mínimo es menor.
        explanation: Quien sale del túnel necesita distancia para ver un auto atravesado y alcanzar a frenar.
      - variation: 2
        situation: true
        text: El camino es recto, no hay letreros y no viene nadie. ¿Puedes virar en U donde estás?
        picture: c6-u-cerca-de-puente
        alt: Tu auto está a 150 metros de un puente, en un camino con línea central segmentada
        answer: No, el puente está demasiado cerca
        wrong:
          - text: Sí, la línea segmentada lo permite
            note: La línea no basta; también hay que estar a 200 metros del puente.
          - text: No, ninguna señal lo autoriza
            note: No hace falta una autorización; aquí lo impide el puente.
        explanation: La prohibición abarca 200 metros a cada lado de un puente, y estás a 150.
      - variation: 3
        text: En un camino con línea segmentada y buena visibilidad, ¿dónde está permitido dar media vuelta?
        answer: A 120 metros de un paradero de buses
        wrong:
          - text: A 180 metros de un cruce ferroviario
            note: De un cruce ferroviario hay que estar a 200 metros o más.
          - text: A 150 metros de una curva
            note: Las curvas también exigen 200 metros.
        explanation: Los 200 metros rigen para curvas, cimas, gradientes, cruces ferroviarios, puentes, túneles y viaductos. Un paradero no está en esa lista.
