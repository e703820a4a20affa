id: t4-vision
title: La vista al volante
pages:
  - key: luz-y-oscuridad
    title: De la luz a la oscuridad
    body: |
      Tus ojos necesitan **tiempo para adaptarse** a cada cambio de iluminación, en los dos sentidos. Ves muy mal al entrar a un subterráneo desde el sol, y también al salir de un túnel a plena luz o con el sol del atardecer de frente.

      De noche, las luces de otro vehículo empeoran tu visión por un momento aunque no las mires, porque algunos rayos se reflejan dentro del ojo. Si las miras directamente, el efecto es mucho más fuerte y más largo: es una **ceguera temporal**.

      | De noche | Ves hasta |
      | --- | --- |
      | Con luces bajas y nadie de frente | Unos 70 m de demarcación |
      | Al cruzarte con otro vehículo, ambos con luces bajas | 15 a 20 m |
      | Durante una ceguera temporal | 0 m |

      Con tan poco alcance, cuenta con que puede haber una persona o un animal que todavía no ves. La ropa oscura refleja apenas el 5 % de la luz; la blanca, el 80 %, y el material reflectante, del 90 al 98 %.
  - key: mirada
    title: Descubrir y reconocer
    body: |
      La luz entra al ojo por la **pupila**, que se agranda en la oscuridad. El **cristalino** la enfoca sobre la **retina**, y el nervio óptico lleva la señal al cerebro. Donde nace ese nervio hay un punto que no ve: la **mácula ciega**.

      Tu campo visual abarca **algo más de 180°**, pero la nitidez se concentra en una zona pequeña del centro. Por eso usas dos visiones en equipo:

      1. La **visión periférica**, amplia y borrosa, **descubre** que hay algo.
      2. Mueves los ojos y la cabeza, y la **visión directa reconoce** qué es.

      Mirar bien también se aprende. Quien recién empieza tiende a mirar **cerca del auto** y a quedarse en **objetos fijos**. Quien tiene experiencia recorre la escena con orden y le saca más partido a la visión periférica.

      > Necesitas un campo visual amplio y ver con nitidez, de día y de noche. Si notas cualquier cambio en tu vista, consulta a un médico.
  - key: sensacion-de-velocidad
    title: Vas más rápido de lo que sientes
    body: |
      Llevas una hora por la Ruta 5, tomas una salida y bajas a una velocidad que te parece de paseo. Al virar, el auto se abre y pisa la pista contraria. Ibas bastante más rápido de lo que creías.

      El cuerpo no mide la velocidad: la deduce del ruido, de las vibraciones y de cómo cambia el paisaje. Cuando esas impresiones faltan, tiendes a **subestimarla**. Ocurre sobre todo cuando:

      - llevas mucho rato al mismo ritmo y te acostumbraste;
      - el auto es moderno, silencioso y no vibra;
      - la carretera es recta, monótona y está en buen estado.

      Fíjate en que son justamente las condiciones más cómodas. El peligro es que, si crees ir más lento, también **calculas una distancia de frenado más corta** que la real y empiezas a frenar tarde.

      > Antes de una salida, un cruce o un pueblo, mira el velocímetro en vez de confiar en tu sensación.
  - key: vision-de-tunel
    title: La visión de túnel
    body: |
      Mientras más rápido vas, **más lejos fijas la mirada**. El cerebro no alcanza a procesar todo y deja fuera los costados, como si miraras por un tubo. Eso es la **visión de túnel**.

      ![Cuatro autos con su campo visual: 100 grados a 35 km/h, 70 grados a 65, 42 grados a 100 y 30 grados a 130](c4-campo-visual)

      A 35 km/h aprovechas unos 100° de campo visual; a 65 km/h, 70°; a 100 km/h, 42°, y a 130 km/h, apenas 30°. Sigues viendo bien el fondo del camino, así que no notas la pérdida. Lo que desaparece es lo que está a los lados: el niño en la berma, el perro, la camioneta que sale de un portón.

      El nombre no tiene relación con pasar por un túnel, y la velocidad no es la única causa. El mismo efecto aparece, incluso yendo despacio, con:

      - el **estrés**;
      - algunos **medicamentos**;
      - las **drogas**.
  - key: punto-de-encuentro
    title: Dónde te cruzarás con el otro
    body: |
      Calcular la velocidad de un vehículo que viene de frente es muy difícil. El cerebro toma un atajo: **supone que va igual de rápido que tú** y concluye que se cruzarán en la mitad de la distancia que los separa.

      Eso rara vez es cierto. El vehículo más rápido recorre más camino en el mismo tiempo, así que el encuentro ocurre **más cerca del más lento**.

      ![Tu auto va a 60 km/h y otro viene a 100 km/h. El punto estimado está en la mitad y el real, más cerca de ti](c4-punto-real)

      - Si el otro viene más rápido, se cruzarán antes de lo que calculaste, más cerca de ti.
      - Mientras mayor sea la **diferencia entre las dos velocidades**, mayor será el error.
      - Con velocidades iguales, por altas que sean, el cálculo acierta.

      Recuérdalo antes de adelantar o de llegar a un puente angosto: puedes tener bastante menos espacio del que parece.
concepts:
  - id: c4-ceguera-temporal
    title: Cambios bruscos de luz
    rule: Los ojos tardan en adaptarse a cada cambio de luz, y durante una ceguera temporal tu distancia de visibilidad es de 0 metros.
    source: p. 40
    page: luz-y-oscuridad
    questions:
      - variation: 1
        situation: true
        text: De noche miras directo a los focos de un camión y te encandilas. ¿Cuál es tu distancia de visibilidad mientras dura el efecto?
        answer: 0 metros
        wrong:
          - text: 10 metros
            note: No conservas ni siquiera lo cercano, porque el efecto es una ceguera real.
          - text: 20 metros
            note: Eso es lo máximo que ves al cruzarte con luces bajas, sin mirar los focos.
        explanation: Mirar directo a unos focos causa una ceguera temporal. Mientras dura no ves nada del camino, y el auto sigue avanzando.
      - variation: 2
        situation: true
        text: Un mediodía de sol sales del túnel Lo Prado y por un instante casi no ves. ¿A qué se debe?
        answer: A que tus ojos siguen ajustados a la penumbra
        wrong:
          - text: A que todavía te dura la visión de túnel
            note: Esa viene de la velocidad o del estrés y recorta los costados; no la causa un túnel.
          - text: A que la luz te cae de golpe en la mácula ciega
            note: La mácula ciega es un punto pequeño del ojo que no ve con ninguna luz.
        explanation: El ojo necesita tiempo para ajustarse a una nueva iluminación, sea más clara o más oscura que la anterior.
      - variation: 3
        text: De noche, ¿qué le pasa a tu visión si te cruzas con otro vehículo y evitas mirar sus focos?
        answer: Igual empeora, aunque por poco tiempo
        wrong:
          - text: Se mantiene igual que antes del cruce
            note: Aunque desvíes la mirada, parte de la luz entra y se refleja dentro del ojo.
          - text: Empeora tanto como si los miraras de frente
            note: Mirarlos directamente produce una ceguera mucho más fuerte y prolongada.
        explanation: Desviar la vista reduce mucho el encandilamiento, pero algunos rayos se reflejan dentro del ojo de todos modos.
  - id: c4-alcance-nocturno
    title: Hasta dónde ves de noche
    rule: Con luces bajas ves la demarcación hasta unos 70 m, pero al cruzarte con otro vehículo tu visibilidad no pasa de 15 o 20 m.
    source: pp. 40-41
    page: luz-y-oscuridad
    questions:
      - variation: 1
        situation: true
        text: En un camino sin alumbrado te cruzas con otro auto y los dos llevan luces bajas. ¿Hasta qué distancia puedes ver?
        answer: Entre 15 y 20 m
        wrong:
          - text: Entre 40 y 50 m
            note: Las luces del otro auto recortan tu visión mucho más que eso.
          - text: Entre 60 y 70 m
            note: A esa distancia ves la demarcación cuando no viene nadie de frente.
        explanation: Aun con luces bajas, el otro vehículo te encandila en parte. Un peatón puede aparecer cuando ya lo tienes a pocos metros.
      - variation: 2
        situation: true
        text: Con luces bajas distingues las líneas del camino hasta unos 70 m. Aparece un auto de frente, también con luces bajas. ¿Qué pasa con ese alcance durante el cruce?
        answer: Baja a menos de un tercio
        wrong:
          - text: Baja unos pocos metros
            note: La pérdida es de unos 50 m, la mayor parte de lo que veías.
          - text: Aumenta unos metros
            note: La luz que viene de frente te encandila en vez de ayudarte.
        explanation: En un cruce con luces bajas la visibilidad no supera los 15 o 20 m, aunque ambos lleven bien sus focos.
      - variation: 3
        situation: true
        text: De noche, al cruzarte con otro auto, descubres a un peatón recién a unos 18 m. Ambos autos llevaban luces bajas bien reguladas. ¿Qué puedes concluir?
        answer: Que tu vista tuvo el alcance esperable en un cruce de vehículos
        wrong:
          - text: Que sufriste una ceguera temporal por mirar sus focos
            note: Con una ceguera temporal no lo habrías visto, porque la visibilidad es de 0 m.
          - text: Que tu visión nocturna es baja y debes consultar a un médico
            note: Una vista sana tiene ese mismo límite al cruzarse con otras luces.
        explanation: Ver hasta 15 o 20 m es todo lo que da el ojo en un cruce de vehículos. Por eso debes contar con obstáculos que aún no ves.
  - id: c4-vision-periferica
    title: Visión directa y periférica
    rule: Descubres las cosas con la visión periférica y las reconoces con la directa; con la experiencia aprendes a aprovechar más la periférica.
    source: pp. 42-43
    page: mirada
    questions:
      - variation: 1
        text: ¿Para qué te sirve principalmente la visión periférica al conducir?
        answer: Para descubrir que hay algo a un lado
        wrong:
          - text: Para identificar qué es lo que hay a un lado
            note: Reconocer un objeto exige nitidez, y esa la da la visión directa.
          - text: Para leer las señales sin mover los ojos
            note: Fuera del centro de la mirada la imagen es demasiado borrosa para leer.
        explanation: La visión periférica es amplia pero poco nítida. Da el aviso, y entonces diriges la mirada para reconocer de qué se trata.
      - variation: 2
        situation: true
        text: Llevas pocas clases de manejo y tu instructora se fija en cómo miras. ¿Qué hábito típico de principiante es probable que te corrija?
        answer: Mirar cerca del auto y quedarte en objetos fijos
        wrong:
          - text: Mirar muy lejos y descuidar lo cercano
            note: La mirada se aleja con la velocidad; quien empieza suele hacer lo contrario.
          - text: Depender demasiado de la visión periférica
            note: Quienes más la aprovechan son las personas con experiencia.
        explanation: Al principio la vista se queda en lo inmediato. Con la práctica se aprende a recorrer la escena con orden y a captar lo que pasa a los lados.
      - variation: 3
        situation: true
        text: Con el auto detenido y la vista al frente, notas que algo se mueve en la vereda, a tu lado, pero lo ves borroso. ¿Qué significa?
        answer: Es normal, y debes girar la vista para reconocerlo
        wrong:
          - text: Es una falla de tu campo visual, y debes ir al médico
            note: Los bordes del campo visual son borrosos también con una vista sana.
          - text: Es visión de túnel, y debes descansar
            note: Con visión de túnel ni siquiera habrías notado el movimiento.
        explanation: El campo visual supera los 180°, pero la nitidez está en el centro. Para saber qué viste de reojo hay que mover los ojos y la cabeza.
  - id: c4-subestimar-velocidad
    title: La sensación de velocidad
    rule: La costumbre, un auto silencioso y un camino monótono te hacen subestimar tu velocidad y, con ella, tu distancia de frenado.
    source: p. 43
    page: sensacion-de-velocidad
    doublePoint: true
    questions:
      - variation: 1
        situation: true
        text: Tras dos horas a velocidad pareja por la Ruta 5, tomas la salida a Chillán sin mirar el velocímetro. ¿Qué es lo más probable?
        answer: Que tu velocidad sea mayor de lo que sientes
        wrong:
          - text: Que tu velocidad sea menor de lo que sientes
            note: Después de la carretera cualquier velocidad parece baja, no alta.
          - text: Que calcules tu velocidad mejor que al comienzo
            note: El rato al mismo ritmo no afina el cálculo, sino que lo adormece.
        explanation: Al acostumbrarte a una velocidad dejas de percibirla, y puedes llegar a la curva de salida mucho más rápido de lo que crees.
      - variation: 2
        text: ¿Por qué es fácil ir rápido sin darte cuenta en una carretera recta y con buen pavimento?
        answer: Porque a tus sentidos les llegan muy pocos cambios
        wrong:
          - text: Porque sin obstáculos tu campo visual se ensancha
            note: Al ir rápido el campo visual se estrecha, aunque el camino esté despejado.
          - text: Porque la perspectiva te hace ver más cerca el horizonte
            note: La perspectiva lineal hace que el fondo parezca más lejano, y afecta el cálculo de distancias.
        explanation: Deduces la velocidad del ruido, las vibraciones y los cambios a la vista. Un camino liso y monótono te quita esas referencias.
      - variation: 3
        situation: true
        text: Cambias tu auto antiguo por uno nuevo, silencioso y sin vibraciones. ¿Qué error de cálculo se vuelve más probable?
        answer: Creer que necesitas menos metros para frenar
        wrong:
          - text: Creer que necesitas más metros para frenar
            note: Eso pasaría si sintieras que vas más rápido, y el silencio produce lo contrario.
          - text: Creer que los otros autos están más cerca
            note: La suavidad de marcha altera tu sensación de velocidad, no la de cercanía.
        explanation: Sin ruido ni vibraciones sientes que vas más lento, y calculas la frenada para una velocidad menor que la real.
  - id: c4-vision-tunel
    title: Visión de túnel
    rule: El campo visual se estrecha al aumentar la velocidad, y también con el estrés, algunos medicamentos y las drogas.
    source: p. 44
    page: vision-de-tunel
    questions:
      - variation: 1
        situation: true
        text: Vas a 100 km/h por una carretera. ¿Qué dibujo representa el campo visual que aprovechas?
        picture: c4-tres-campos
        alt: Tres autos vistos desde arriba con un abanico delante. El de A abarca 100 grados; el de B, 70, y el de C, 42
        answer: El del auto C
        wrong:
          - text: El del auto A
            note: Un campo de 100° corresponde a ir a unos 35 km/h.
          - text: El del auto B
            note: Un campo de 70° corresponde a ir a unos 65 km/h.
        explanation: A 100 km/h fijas la mirada tan lejos que te quedan unos 42° de campo visual, y pierdes lo que pasa a los lados.
      - variation: 2
        situation: true
        text: En un camino rural aceleras de 60 a 100 km/h. ¿Qué cambia en tu forma de mirar?
        answer: Miras más lejos y pierdes los costados
        wrong:
          - text: Miras más cerca y pierdes el fondo del camino
            note: Con la velocidad la mirada se va hacia el fondo, no hacia el capó.
          - text: Miras más lejos y abarcas más a los lados
            note: Mirar lejos no amplía el campo, sino que deja fuera los bordes del camino.
        explanation: Es la visión de túnel. A más velocidad, más difícil resulta descubrir a una persona o un animal junto a la calzada.
      - variation: 3
        text: ¿Qué puede causarte visión de túnel aunque conduzcas despacio?
        answer: Un estado de estrés intenso
        wrong:
          - text: Un paso bajo nivel mal iluminado
            note: Ahí el problema es adaptarse al cambio de luz; el nombre del efecto es una comparación.
          - text: Una calle larga y angosta
            note: El efecto nace en cómo procesa el cerebro, no en la forma de la calle.
        explanation: El estrés, igual que ciertos medicamentos y las drogas, limita la información que el cerebro procesa y estrecha el campo visual.
  - id: c4-punto-encuentro
    title: El punto de encuentro
    rule: El cerebro supone que te cruzarás con otro vehículo a mitad de camino, pero si viene más rápido que tú, el cruce ocurre más cerca de ti.
    source: p. 44
    page: punto-de-encuentro
    questions:
      - variation: 1
        situation: true
        text: Si los dos autos mantienen la velocidad que muestra el dibujo, ¿dónde te cruzarás con el otro?
        picture: c4-tres-puntos
        alt: Tú vas a 50 km/h y otro auto viene de frente a 100 km/h. El punto A está más cerca de ti; el B, en la mitad, y el C, más cerca del otro
        answer: En el punto A
        wrong:
          - text: En el punto B
            note: Es lo que tiende a suponer el cerebro, pero exige que ambos vayan igual de rápido.
          - text: En el punto C
            note: Sería así si el más rápido fueras tú.
        explanation: El otro auto avanza el doble que tú en el mismo tiempo, así que llega a tu lado antes de que alcances la mitad.
      - variation: 2
        situation: true
        text: Ves venir un bus a lo lejos y calculas a ojo dónde se van a cruzar. ¿Qué tiende a suponer tu cerebro?
        answer: Que el bus va a la misma velocidad que tú
        wrong:
          - text: Que el bus va más rápido que tú
            note: Si lo supusieras, el cruce no te tomaría por sorpresa.
          - text: Que el bus va a la máxima permitida
            note: El cálculo intuitivo no usa el límite de la vía, sino tu propia marcha.
        explanation: Como cuesta mucho estimar la velocidad de quien viene de frente, el cerebro la iguala a la tuya y sitúa el encuentro en la mitad.
      - variation: 3
        text: Partiendo de la misma distancia, ¿en qué caso fallarás por más metros al estimar dónde te cruzarás con otro vehículo?
        answer: Tú a 50 km/h y el otro a 90 km/h
        wrong:
          - text: Tú a 100 km/h y el otro a 100 km/h
            note: Con velocidades iguales el cruce ocurre justo en la mitad, donde lo esperas.
          - text: Tú a 80 km/h y el otro a 90 km/h
            note: Con 10 km/h de diferencia, el cruce queda bastante cerca de la mitad.
        explanation: El error crece con la diferencia entre las dos velocidades, no con lo altas que sean.
