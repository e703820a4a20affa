id: t7-luces
title: Tus luces y las ajenas
pages:
  - key: encuentro
    title: Cuando alguien viene de frente
    body: |
      En un camino oscuro vas con las altas, y las cambias por las bajas ante **cualquier vehículo** que venga de frente. Una bicicleta también es un vehículo. Ante un peatón, en cambio, no es necesario bajarlas.

      El cambio tiene su momento:

      1. **Bájalas a tiempo, pero no apenas veas una luz.** Mientras nadie se encandile, conviene que todo el tramo entre ambos siga alumbrado.
      2. **Mira lejos, hacia el borde derecho**, y no a los focos del otro. Anda más lento y sin pegarte a la orilla, donde puede haber alguien que no ves.
      3. **Vuelve a las altas justo al cruzarse**, cuando quedan lado a lado. Ya no molestas, y necesitas ver la orilla cuanto antes.

      ![Dos autos se acercan con luces bajas; al quedar lado a lado, ambos llevan las altas](c7-cambio-de-luces)

      En una carretera ancha puedes esperar algo más para bajarlas. Adelanta el cambio si un bus o un camión viene por el otro lado de una loma: su conductor va sentado más arriba y tu luz le llega primero.

      En curvas y lomas, bajar las luces un instante tiene otra ventaja: los obstáculos se recortan contra el resplandor de quien viene.
  - key: adelantar
    title: Las luces al adelantar
    body: |
      Tus luces altas también encandilan por detrás, porque rebotan en los espejos del vehículo que sigues. Un adelantamiento nocturno es un relevo: la idea es que en todo momento uno de los dos alumbre lejos.

      ### Si adelantas tú

      1. Al acercarte, pasa a las bajas. Detrás de un bus o un camión hazlo antes, porque sus **espejos son más grandes**.
      2. Sal a la pista izquierda todavía con las bajas.
      3. Sube a las altas **apenas ya no puedas encandilarlo**. No esperes a terminar: más adelante puede haber una curva o un obstáculo que las bajas no muestran.

      ### Si te adelantan

      1. **Mantén tus altas** todo lo posible. El otro viene con las bajas y ve el camino gracias a ti.
      2. Bájalas cuando aparezca en diagonal a tu izquierda, justo antes de que tu luz le dé en los espejos.

      > Si de noche te detienes donde no hay alumbrado, hazlo a la derecha y deja las luces de estacionamiento; la luz interior también ayuda. Si es por una falla, suma las intermitentes y pon el triángulo con buena anticipación.
  - key: reconocer
    title: Leer las luces de los demás
    body: |
      De noche no ves vehículos, sino puntos de luz. El color te dice hacia dónde miran.

      - **Hacia adelante**, todas las luces son blancas o amarillas.
      - **Hacia atrás** son rojas, con dos excepciones: las de retroceso, que son blancas, y las de viraje, que pueden ser rojas o amarillas.

      Rojo y blanco a la vez en la cola de un auto significa que tiene puesta la marcha atrás.

      La cantidad y la posición te dicen qué es:

      | Vehículo | De frente | Por detrás |
      | --- | --- | --- |
      | Auto | Dos focos | Dos luces rojas |
      | Bus o camión | Suma dos amarillas arriba | Suma dos rojas arriba |
      | Moto | Un foco | Una roja, freno y viraje |
      | Bicicleta | Un foco | Una roja fija |
      | Carreta | Un farol blanco por lado | Los mismos, en rojo |

      Las luces de arriba de buses y camiones marcan su **ancho y su altura** máximos.

      También ayudan las huinchas reflectantes, que van atrás y en los costados de los camiones grandes y del transporte escolar. Las bicicletas llevan reflectantes en ruedas, horquillas y parte trasera.

      > No todos cumplen. Un foco solitario puede ser una moto, o un auto con una ampolleta quemada.
concepts:
  - id: c7-bajar-luces
    title: Ante quién se bajan las luces
    rule: Cambia a luces bajas ante todo vehículo que venga de frente, bicicletas incluidas, y antes si es un bus o camión en una loma; ante peatones no hace falta.
    source: p. 111
    page: encuentro
    questions:
      - variation: 1
        situation: true
        text: Vas con luces altas por este camino rural. A y B vienen hacia ti. ¿Por cuál de los dos tienes que cambiar a las bajas?
        picture: c7-ciclista-y-peaton
        alt: Camino de noche visto desde arriba. Hacia tu auto vienen A, en bicicleta por la otra pista, y B, a pie por la berma
        answer: Solo por A
        wrong:
          - text: Solo por B
            note: B va a pie, y ante peatones el cambio no es necesario.
          - text: Por ambos
            note: La obligación es ante vehículos, y B no conduce ninguno.
          - text: Por ninguno
            note: La bicicleta no tiene motor, pero es un vehículo y su conductor se encandila igual.
        explanation: Las luces se bajan ante todo tipo de vehículo, y la bicicleta lo es. Con un peatón no hace falta.
      - variation: 2
        text: En un camino rural, de noche, Iván mantiene las luces altas al cruzarse con una mujer que camina por la berma. No hay otros vehículos. ¿Actuó bien?
        answer: Sí, ante peatones no hace falta bajarlas
        wrong:
          - text: No, debía bajarlas como ante un vehículo
            note: El cambio se exige ante vehículos, no ante quien va a pie.
          - text: No, debía alternar altas y bajas para avisarle
            note: No existe ese aviso, y con las bajas la vería peor.
        explanation: La regla del cambio de luces protege a quienes conducen. Con las altas, Iván no pierde de vista a la peatona.
      - variation: 3
        situation: true
        text: Subes una loma de noche y por el otro lado asoman las luces superiores de un camión. ¿Por qué debes bajar tus luces antes que si fuera un auto?
        answer: Porque su conductor va sentado a mayor altura
        wrong:
          - text: Porque sus focos alumbran menos lejos
            note: El alcance de sus focos no decide cuándo lo encandilas tú.
          - text: Porque su parabrisas es más grande
            note: El tamaño del vidrio no cambia el momento en que tu luz le llega a los ojos.
        explanation: Sus ojos asoman sobre la cima antes que sus focos. Si esperas a verlos, ya lo encandilaste.
  - id: c7-momento-cambio-luces
    title: El momento del cambio de luces
    rule: Al cruzarte con otro vehículo, baja las luces a tiempo pero no demasiado pronto, y vuelve a las altas cuando queden lado a lado.
    source: p. 111
    page: encuentro
    questions:
      - variation: 1
        situation: true
        text: Bajaste las luces porque viene una camioneta de frente, sin nadie detrás de ella. ¿Cuándo vuelves a poner las altas?
        answer: Al quedar lado a lado
        wrong:
          - text: Tres segundos después de cruzarse
            note: En esos segundos avanzarías decenas de metros viendo mal la orilla.
          - text: Al verla alejarse por el retrovisor
            note: Es esperar de más. Tu luz deja de molestarle en cuanto llega a tu lado.
        explanation: En el instante del cruce ya no encandilas, y es cuando más necesitas ver si hay alguien por el costado derecho.
      - variation: 2
        situation: true
        text: En una recta del desierto vas con luces altas y divisas, a varios kilómetros, los focos de un auto. ¿Cuándo pasas a las bajas?
        answer: Más adelante, antes de encandilarlo
        wrong:
          - text: Ahora mismo, apenas lo diviso
            note: Bajarlas muy pronto te quita visión sin beneficiar a nadie.
          - text: Cuando él me lo pida con un cambio de luces
            note: Si tiene que pedírtelo, ya lo encandilaste.
        explanation: Se bajan antes de encandilar, pero no apenas asoma una luz. Hasta entonces conviene alumbrar el espacio entre ambos, donde puede haber un obstáculo.
      - variation: 3
        text: ¿En cuál de estos encuentros nocturnos puedes mantener las luces altas un poco más antes de bajarlas?
        answer: Con un auto, en una carretera muy ancha
        wrong:
          - text: Con un auto, en un camino angosto
            note: En un camino angosto tu haz apunta casi directo al otro conductor.
          - text: Con un bus, en la cima de una loma
            note: Ese es justamente el caso en que hay que bajarlas antes.
        explanation: En una vía ancha el otro vehículo pasa más apartado de tu haz de luz, así que tardas más en encandilarlo.
  - id: c7-luces-al-adelantar
    title: Luces en un adelantamiento
    rule: Quien alcanza a otro baja las luces y las sube apenas deja de encandilar; quien es adelantado mantiene las altas hasta tenerlo en diagonal a su izquierda.
    source: pp. 111-112
    page: adelantar
    questions:
      - variation: 1
        situation: true
        text: Vas con luces altas por un camino rural. El auto que te sigue señaliza y empieza a salir para adelantarte. ¿Qué haces con tus luces?
        answer: Las bajo cuando aparezca en diagonal a mi izquierda
        wrong:
          - text: Las bajo apenas enciende su intermitente
            note: Mientras va detrás no lo molestas, y tus altas le muestran el camino.
          - text: Las bajo cuando haya vuelto a mi pista
            note: Para entonces ya lo habrías encandilado por sus espejos.
        explanation: Tus altas alumbran para los dos durante la maniobra. Se bajan justo antes de que empiecen a darle en los espejos.
      - variation: 2
        situation: true
        text: De noche, en carretera, vas alcanzando a un bus. Comparado con alcanzar a un auto, ¿cuándo pasas a luces bajas?
        answer: Antes, porque sus espejos son más grandes
        wrong:
          - text: Después, porque su carrocería tapa tu luz
            note: La carrocería no tapa los espejos laterales, que es por donde encandilas.
          - text: Después, porque su conductor va mucho más arriba
            note: La altura no lo protege del reflejo en sus espejos.
          - text: Igual, porque tu luz llega a la misma distancia
            note: El alcance es el mismo, pero un espejo grande recoge más luz.
        explanation: Por detrás se encandila a través de los retrovisores, y los de buses y camiones son de mayor tamaño.
      - variation: 3
        situation: true
        text: De noche estás adelantando a un auto, con luces bajas y sin nadie de frente. ¿En qué momento pones las altas?
        answer: En plena maniobra, al dejar atrás sus espejos
        wrong:
          - text: Al señalizar, antes de salir de mi pista
            note: En ese momento sigues detrás y lo encandilas por los espejos.
          - text: Solo cuando esté de vuelta en la pista derecha
            note: Harías toda la maniobra sin ver las curvas u obstáculos que vienen.
          - text: Al empezar a cruzar el eje de la calzada
            note: Todavía vas detrás, y tu luz le da de lleno en el espejo izquierdo.
        explanation: Vas rápido y por la pista contraria, así que necesitas ver lejos lo antes posible sin encandilar a quien adelantas.
  - id: c7-reconocer-vehiculos
    title: Reconocer vehículos de noche
    rule: La cantidad y la posición de luces y reflectantes identifican al vehículo; buses y camiones suman luces en sus esquinas superiores.
    source: pp. 112-113
    page: reconocer
    questions:
      - variation: 1
        situation: true
        text: En plena oscuridad ves acercarse estas luces, todas fijas. ¿Qué vehículo es?
        picture: c7-luces-de-frente
        alt: Sobre fondo oscuro, dos luces blancas abajo y dos luces amarillas pequeñas mucho más arriba
        answer: Un bus o un camión
        wrong:
          - text: Un auto con neblineros
            note: Los neblineros van abajo, cerca del suelo, y no sobre los focos.
          - text: Una patrulla de Carabineros
            note: Dos luces amarillas fijas en lo alto no son balizas de emergencia.
        explanation: Los vehículos de carga y de locomoción colectiva llevan luces amarillas en sus esquinas superiores, que marcan su ancho y su altura.
      - variation: 2
        situation: true
        text: En un camino de campo, de noche, alcanzas una carreta tirada por un caballo. Si cumple la norma, ¿qué luces lleva?
        answer: Un farol a cada lado, blanco hacia adelante y rojo hacia atrás
        wrong:
          - text: Un foco blanco adelante y una luz roja fija atrás
            note: Esas son las luces de una bicicleta.
          - text: Una baliza amarilla destellante en su parte más alta
            note: A las carretas no se les pide baliza, sino dos faroles.
        explanation: Los vehículos de tracción animal llevan dos faroles que sobresalen por los costados, de modo que se vean desde ambos sentidos.
      - variation: 3
        text: Además de los camiones grandes, ¿qué vehículos se reconocen de noche por las huinchas reflectantes de su parte trasera y sus costados?
        answer: Los de transporte escolar
        wrong:
          - text: Los taxis colectivos
            note: Las huinchas no son el distintivo de los colectivos.
          - text: Los de escuelas de conductores
            note: Un auto de instrucción no se identifica con huinchas reflectantes.
        explanation: Las huinchas devuelven la luz de tus focos y dibujan el contorno de los camiones grandes y del transporte escolar.
  - id: c7-colores-luces
    title: Colores de las luces
    rule: Hacia adelante las luces son blancas o amarillas; hacia atrás, rojas, salvo las de retroceso (blancas) y las de viraje (rojas o amarillas).
    source: p. 113
    page: reconocer
    questions:
      - variation: 1
        situation: true
        text: Entras a un pasaje oscuro y unos metros más allá ves estas luces en un auto. ¿Qué debes esperar que haga?
        picture: c7-luces-rojas-y-blancas
        alt: Sobre fondo oscuro, dos luces rojas y, junto a cada una, una luz blanca más pequeña
        answer: Que retroceda hacia ti
        wrong:
          - text: Que siga estacionado
            note: Las luces traseras de estacionamiento son rojas, sin nada blanco.
          - text: Que avance de frente hacia ti
            note: De frente no verías ninguna luz roja.
        explanation: El rojo indica que miras la parte trasera, y las blancas que lo acompañan se encienden al poner marcha atrás.
      - variation: 2
        situation: true
        text: La camioneta que va delante de ti anuncia un viraje con una luz trasera roja que destella. ¿Es reglamentario ese color?
        answer: Sí, atrás puede ser roja o amarilla
        wrong:
          - text: No, las de viraje tienen que ser amarillas
            note: El amarillo es lo más común, pero atrás también se acepta el rojo.
          - text: Sí, y también podría ser roja la de adelante
            note: Hacia adelante ninguna luz puede ser roja.
        explanation: Los señalizadores traseros admiten los dos colores. Un destello rojo a un solo lado anuncia un viraje, no una frenada.
      - variation: 3
        text: ¿De qué colores pueden ser las luces que un auto proyecta hacia adelante?
        answer: Solo blancas o amarillas
        wrong:
          - text: Solo blancas
            note: También se admite el amarillo, como en los señalizadores.
          - text: Blancas, amarillas o rojas
            note: El rojo se admite en los señalizadores traseros, pero nunca hacia adelante.
        explanation: Blanco y amarillo quedan para el frente, y el rojo para atrás. Así sabes de un vistazo si un vehículo viene o se aleja.
