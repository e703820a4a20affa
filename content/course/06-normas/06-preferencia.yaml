id: t6-preferencia
title: Quién pasa primero
pages:
  - key: pare-y-ceda
    title: PARE y CEDA EL PASO
    body: |
      Muchos siniestros ocurren en los cruces, porque alguien se distrajo o calculó mal una distancia. Las reglas de preferencia existen para que nadie tenga que adivinar quién pasa.

      ![Señal PARE](sign-RPI-2)

      Ante un **PARE** te detienes por completo, **venga o no alguien**. Dejas pasar a quienes circulan por la otra vía, desde ambos lados, y partes recién cuando no haya ninguna posibilidad de siniestro. No se cuentan segundos ni vale el orden de llegada.

      ![Señal CEDA EL PASO](sign-RPI-1)

      Ante un **CEDA EL PASO** reduces la velocidad y te detienes **si hace falta**, es decir, si por la otra vía viene alguien tan cerca que cruzar sería riesgoso.

      ### Qué es ceder de verdad

      Cediste el paso si quien tenía la preferencia **no tuvo que cambiar su velocidad ni su trayectoria** por ti. Si lo hiciste frenar, aunque fuera un poco, no cediste.

      Además, tiene que notarse. Baja la velocidad con tiempo: si llegas rápido y frenas al final, la otra persona no sabe si la viste.
  - key: sin-senales
    title: Cruces sin señales
    body: |
      Cuando en un cruce no hay carabinero, semáforo, PARE ni CEDA EL PASO, queda una regla: **tiene la preferencia el vehículo que se acerca por tu derecha**.

      ![En un cruce sin señales, tu auto cede el paso al que llega por su derecha](c6-regla-de-la-derecha)

      No importa quién llegó un instante antes, cuál calle es más ancha ni qué vehículo es más grande. Para no confundirte, piensa en el asiento del copiloto: si el otro aparece por esa ventana, tú esperas. Si aparece por la tuya, debe esperar él, aunque conviene comprobar que lo hará.

      Es la última regla de la lista. Si una de las calles tiene un PARE o un CEDA EL PASO, manda la señal, y quien la enfrenta cede hacia ambos lados.

      ### En el campo

      En las **zonas rurales** hay una regla propia: quien llega por un camino secundario cede a quienes van por la **vía principal**, vengan de la derecha o de la izquierda. No hace falta que un letrero lo recuerde.
  - key: virar-y-peatones
    title: Al virar y ante un paso de cebra
    body: |
      **Quien vira pierde toda preferencia.** Desde que decides doblar, debes respetar a los demás vehículos que circulan y a las personas que cruzan por la esquina o por un paso de peatones.

      Eso vale aunque tengas luz verde, hayas llegado primero o lleves rato señalizando. Vale incluso si vienes por la derecha del otro. La razón es simple: quien sigue derecho mantiene su camino, y eres tú quien se atraviesa.

      ![Un auto con luz verde va a virar a la derecha mientras una persona cruza la calle a la que entrará](c6-viraje-con-peaton)

      ### El paso de cebra

      En un paso de cebra la prioridad es de los peatones, y empieza antes de que pisen la calzada. Si alguien **se dispone a cruzar**, debes **detenerte** y dejarlo pasar. No basta con ir más lento ni con esquivarlo, y la persona no tiene que pedirte el paso.

      Si no hay nadie cruzando ni a punto de hacerlo, puedes seguir sin parar. Las líneas en zigzag al borde de la calzada te avisan que viene un paso de cebra: úsalas para empezar a mirar las dos aceras.
  - key: entrar-y-salir
    title: Al entrar o salir del tránsito
    body: |
      Hay una idea que resuelve muchos casos: **quien ya va circulando pasa antes que quien entra, sale o cambia de lugar**. No tienes preferencia en ninguna de estas situaciones:

      - **Al salir** de una casa, un estacionamiento o un camino particular. Cedes a los peatones y a todos los vehículos, incluidas las bicicletas, vengan del lado que vengan.
      - **Al entrar** a uno de esos lugares, aunque sea tu propia casa.
      - **Al ponerte en marcha** después de una detención, por breve que haya sido.
      - **Al encontrar tu pista bloqueada.** El problema es tuyo: esperas a que la pista vecina quede libre para cambiarte.

      ![Tu pista está bloqueada por un camión detenido, y por la pista vecina se acerca el auto A](c6-pista-bloqueada)

      En todos estos casos tienes que señalizar, pero el intermitente es un aviso y no abre el paso. Tampoco corre aquí la regla de la derecha, que es para los cruces. Si alguien te deja pasar, es una cortesía.
  - key: emergencia
    title: Vehículos de emergencia
    body: |
      Son vehículos de emergencia los de Carabineros, la Policía de Investigaciones y Bomberos, además de las ambulancias. Debes cederles el paso cuando se acercan usando sus **señales luminosas, las acústicas o ambas**. Basta con una de las dos.

      Lo que haces depende de dónde vienen:

      | Situación | Qué haces |
      | --- | --- |
      | Viene detrás, en tu sentido | Te corres a un lado y, si es necesario, te detienes hasta que pase |
      | Llega a tu cruce por otra calle | Le cedes el paso, aunque tengas luz verde |
      | Vas por una pista demarcada para ellos | La dejas apenas puedas hacerlo con seguridad |

      ![Dos autos se corren hacia la orilla para dejar pasar a una ambulancia](c6-paso-a-ambulancia)

      Una sirena pone nervioso a cualquiera. Antes de moverte, mira los espejos y ubica de dónde viene. Frenar en seco en medio de la pista la deja encerrada, y correr delante de ella no la ayuda: lo que necesita es un pasillo libre.
concepts:
  - id: c6-cruce-con-pare
    title: Cruzar ante un PARE
    rule: Ante un PARE detente siempre, deja pasar a quienes van por la otra vía y parte solo cuando no haya riesgo alguno.
    source: p. 84
    page: pare-y-ceda
    questions:
      - variation: 1
        situation: true
        text: Ya te detuviste ante esta señal. ¿Cuándo puedes reanudar la marcha?
        picture: sign-RPI-2
        alt: Una señal roja de ocho lados con la palabra PARE
        answer: Cuando compruebe que cruzar no implica riesgo alguno
        wrong:
          - text: Cuando lleve tres segundos con el auto quieto
            note: No hay un tiempo fijo; depende del tránsito de la otra vía.
          - text: Cuando pasen los que vienen por mi derecha
            note: Ante un PARE cedes también a los que vienen por tu izquierda.
        explanation: Detenerse es la mitad de la orden. La otra mitad es esperar hasta que no exista posibilidad de siniestro.
      - variation: 2
        situation: true
        text: Llegaste primero y ya hiciste tu detención. El auto A se acerca y los dos seguirán derecho. ¿Quién pasa antes?
        picture: c6-cruce-con-pare
        alt: Tu auto enfrenta un PARE. El auto A llega por tu izquierda y no tiene señal
        answer: A, porque va por la vía sin señal
        wrong:
          - text: Yo, porque estoy a su derecha
            note: La regla de la derecha rige únicamente donde no hay señales.
          - text: Yo, porque ya cumplí con detenerme
            note: Detenerte no te da un turno; todavía debes dejarlo pasar.
        explanation: Quien enfrenta el PARE cede a todo el tránsito de la otra vía, venga del lado que venga.
      - variation: 3
        situation: true
        text: En una esquina con PARE y muy buena visibilidad, Ignacio baja a paso de peatón, ve que no viene nadie y cruza. ¿Cumplió?
        answer: No, las ruedas siempre tienen que quedar quietas
        wrong:
          - text: Sí, sin nadie a la vista podía seguir rodando
            note: Eso bastaría ante un CEDA EL PASO, no ante un PARE.
          - text: No, tenía que esperar al menos tres segundos
            note: La detención debe ser completa, pero no tiene una duración fija.
        explanation: El PARE exige una detención completa aunque la otra vía parezca vacía. Ir muy lento no es detenerse.
  - id: c6-ceder-el-paso
    title: Qué es ceder el paso
    rule: Ceder el paso es reducir con tiempo, y detenerse si hace falta, para que quien tiene la preferencia no cambie su velocidad ni su trayectoria.
    source: pp. 84-85
    page: pare-y-ceda
    questions:
      - variation: 1
        situation: true
        text: Llegas a una esquina con esta señal y ves que la otra calle está vacía. ¿Qué te exige?
        picture: sign-RPI-1
        alt: Un triángulo blanco de borde rojo, con la punta hacia abajo
        answer: Reducir la velocidad, sin necesidad de parar
        wrong:
          - text: Parar un instante y mirar a ambos lados
            note: La detención es obligatoria únicamente si se acerca alguien.
          - text: Seguir al mismo ritmo, sin necesidad de reducir
            note: Igual debes llegar más lento, para poder parar si aparece un vehículo.
        explanation: El CEDA EL PASO pide llegar en condiciones de detenerte. Si no hay a quién ceder, continúas.
      - variation: 2
        situation: true
        text: Daniela cruza desde un CEDA EL PASO. Un taxi que venía por la otra calle frena suavemente para dejarle espacio, y no pasa nada. ¿Cedió ella el paso?
        answer: No, porque el taxi tuvo que cambiar su velocidad
        wrong:
          - text: Sí, porque el taxi no tuvo que frenar de golpe
            note: Cualquier frenada que le impongas, aun suave, significa que no cediste.
          - text: No, porque esa señal obliga siempre a detenerse
            note: La que obliga siempre a detenerse es la señal PARE.
        explanation: La medida no es si hubo choque o susto. Quien tiene la preferencia debe poder seguir como si no estuvieras.
      - variation: 3
        text: ¿Qué diferencia a un CEDA EL PASO de un PARE?
        answer: Que obliga a detenerse solo cuando hace falta
        wrong:
          - text: Que obliga a ceder solo hacia la derecha
            note: Las dos señales obligan a ceder hacia ambos lados.
          - text: Que da el turno a quien llega primero
            note: El orden de llegada no cuenta; la preferencia es de la otra vía.
        explanation: Ante las dos señales, la preferencia es de quienes van por la otra vía. El CEDA EL PASO permite seguir despacio si nadie viene cerca.
  - id: c6-preferencia-derecha
    title: Cruce sin señales
    rule: En un cruce sin carabinero, semáforo ni señales, cede el paso a los vehículos que se acercan por tu derecha.
    source: p. 84
    page: sin-senales
    questions:
      - variation: 1
        text: Los tres autos llegan a la vez a este cruce urbano sin señales y seguirán derecho. ¿En qué orden pasan?
        picture: c6-tres-autos-sin-senales
        alt: Un cruce visto desde arriba. A llega desde abajo, B desde la izquierda y C desde la derecha de la imagen
        answer: C, luego A y al final B
        wrong:
          - text: B, luego A y al final C
            note: Ese sería el orden si se cediera a la izquierda.
          - text: A, luego C y al final B
            note: A no puede partir, porque tiene a C a su derecha.
          - text: B y C juntos, y al final A
            note: B tiene a A a su derecha y debe esperarlo.
        explanation: C es el único sin nadie a su derecha. Cuando pasa queda libre A, y B espera a A.
      - variation: 2
        situation: true
        text: Vas por una calle ancha de Rancagua. En un cruce sin señales se acerca una moto por tu derecha, desde una calle más angosta. Ambos siguen derecho. ¿Quién cede?
        answer: Yo, por tenerla a mi derecha
        wrong:
          - text: La moto, por salir de la calle menor
            note: En la ciudad, el ancho de la calle no da preferencia.
          - text: Quien llegue al cruce en segundo lugar
            note: El orden de llegada no decide la preferencia.
        explanation: Sin semáforo ni señales, en un cruce urbano pasa primero quien viene por la derecha, sea cual sea su calle o su vehículo.
      - variation: 3
        situation: true
        text: En este cruce de barrio no hay señales, y tanto tú como el auto A seguirán derecho. ¿Quién tiene la preferencia?
        picture: c6-auto-por-la-izquierda
        alt: Un cruce visto desde arriba. Tú llegas desde la izquierda de la imagen y el auto A, desde arriba
        answer: Yo, porque llego por la derecha de A
        wrong:
          - text: A, porque llega por mi derecha
            note: Ponte en tu asiento; A aparece por tu ventana, la izquierda.
          - text: A, porque llega por mi izquierda
            note: Llega por tu izquierda, pero la preferencia es de quien viene por la derecha.
        explanation: La derecha se mira desde el asiento de cada cual. A te ve aparecer por su lado derecho y debe cederte el paso.
  - id: c6-via-principal-rural
    title: Cruces en zona rural
    rule: En zona rural, quien llega por un camino secundario cede el paso a quienes circulan por la vía principal.
    source: p. 85
    page: sin-senales
    questions:
      - variation: 1
        situation: true
        text: Vas por un camino secundario y quieres atravesar la ruta principal. No hay letreros. ¿A quién debes ceder el paso?
        picture: c6-cruce-rural
        alt: Un cruce en el campo. Por la ruta principal, A llega desde tu izquierda y B desde tu derecha
        answer: A los dos autos
        wrong:
          - text: Solo al auto B
            note: En el campo, la vía principal tiene preferencia en sus dos sentidos.
          - text: Solo al auto A
            note: También atravesarás la pista de B, que va por la principal.
        explanation: En zona rural manda la jerarquía de los caminos. Quien sale del secundario espera a todo el tránsito del principal.
      - variation: 2
        situation: true
        text: Conduces por una ruta principal del Maule. Por tu derecha, un tractor se acerca desde un camino secundario para cruzarla. No hay señales. ¿De quién es la preferencia?
        answer: Mía, porque en el campo manda la ruta principal
        wrong:
          - text: Del tractor, porque se acerca por mi derecha
            note: Entre una vía principal y una secundaria rurales no decide la derecha.
          - text: Mía, porque mi vehículo es el más rápido
            note: La velocidad del vehículo no da preferencia.
        explanation: En áreas rurales cede quien llega por la vía secundaria. Aun así, vigila que el tractor realmente se detenga.
      - variation: 3
        text: ¿En cuál de estos cruces sin señales debes ceder a un vehículo que viene por tu izquierda, si ambos siguen derecho?
        answer: Al llegar por un camino rural secundario a uno principal
        wrong:
          - text: Al llegar por una calle urbana angosta a una más ancha
            note: En la ciudad, sin señales, se cede a la derecha sin importar el ancho.
          - text: Al llegar por una calle de barrio a otra con locomoción
            note: Que pasen micros no da preferencia a una calle.
        explanation: La preferencia de la vía principal sin necesidad de letreros es una regla de las zonas rurales.
  - id: c6-virar-sin-preferencia
    title: La preferencia al virar
    rule: Quien va a virar no tiene preferencia alguna y debe ceder a los demás vehículos y a los peatones que cruzan.
    source: pp. 78, 84
    page: virar-y-peatones
    questions:
      - variation: 1
        situation: true
        text: Llegaste al cruce un poco antes que el auto A y ya estás señalizando. No hay semáforo ni letreros. ¿Quién pasa primero?
        picture: c6-viraje-con-auto-de-frente
        alt: Tu trayectoria dobla a la izquierda. El auto A viene de frente y su trayectoria sigue recta
        answer: A, porque sigue derecho
        wrong:
          - text: Yo, porque llegué antes
            note: Llegar primero no da preferencia a quien va a virar.
          - text: Yo, porque ya señalicé
            note: El intermitente anuncia el viraje, pero no te da el paso.
        explanation: Al virar te atraviesas en el camino de A. Por eso eres tú quien espera.
      - variation: 2
        situation: true
        text: Vas a virar con luz verde. La persona de la imagen también tiene verde y recién empieza a cruzar. ¿Quién tiene la preferencia?
        picture: c6-viraje-con-peaton
        alt: Tu auto va a doblar a la derecha. Una persona comienza a cruzar, desde la acera opuesta, la calle a la que entrarás
        answer: Ella, en todo el ancho del paso
        wrong:
          - text: Yo, mientras no llegue a mi pista
            note: Su preferencia no empieza en tu pista; ya está cruzando.
          - text: Ella, si el paso tiene franjas de cebra
            note: No hacen falta franjas; quien vira cede a los peatones del cruce.
        explanation: La verde te permite virar, pero no te pone por delante de quienes cruzan la calle a la que entras.
      - variation: 3
        text: ¿Qué preferencia conserva quien se dispone a virar en un cruce?
        answer: Ninguna, ni ante vehículos ni ante peatones
        wrong:
          - text: La que tiene ante quienes llegan por su izquierda
            note: La regla de la derecha deja de favorecer a quien va a virar.
          - text: La que tiene ante ciclistas, pero no ante peatones
            note: Las bicicletas son vehículos y también pasan antes.
        explanation: Virar es cambiar de trayectoria y cruzar la de otros. La carga de esperar recae en quien hace la maniobra.
  - id: c6-ceder-en-cebra
    title: Llegar a un paso de cebra
    rule: Si alguien cruza o se dispone a cruzar por un paso de cebra, debes detenerte y cederle el paso.
    source: pp. 83, 85
    page: virar-y-peatones
    questions:
      - variation: 1
        text: ¿Desde qué momento debes detenerte por una persona en un paso de cebra?
        answer: Desde que se dispone a cruzar
        wrong:
          - text: Desde que pone un pie en la calzada
            note: Su prioridad empieza antes, cuando aún está en la acera.
          - text: Desde que pide el paso con la mano
            note: No tiene que pedirlo; el paso ya es suyo.
        explanation: Si hubiera que bajar a la calzada para ganar el paso, el peatón tendría que arriesgarse primero.
      - variation: 2
        situation: true
        text: Aparecen estas líneas a los costados de la calle. ¿Para qué debes prepararte?
        picture: c6-lineas-zigzag
        alt: Una calle con líneas blancas en zigzag junto a sus dos bordes
        answer: Para ceder el paso a peatones
        wrong:
          - text: Para pasar un lomo de toro
            note: El zigzag no anuncia un resalto, sino un paso de cebra.
          - text: Para frenar en pavimento resbaladizo
            note: Ese peligro se advierte con una señal vertical.
        explanation: Las líneas en zigzag preceden a muchos pasos de cebra. Te dan tiempo para mirar si alguien va a cruzar.
      - variation: 3
        situation: true
        text: Te acercas a un paso de cebra. Ves bien las dos aceras y no hay nadie cerca. ¿Qué corresponde?
        answer: Pasar atento, sin obligación de parar
        wrong:
          - text: Detenerme un instante antes de pasar
            note: El paso de cebra no es un PARE; te detienes si hay alguien.
          - text: Bajar a 20 km/h, su límite legal
            note: El paso de cebra no tiene una máxima propia; exige ceder a quien va a cruzar.
        explanation: La detención se debe a quien cruza o está por cruzar. Con el paso y las aceras vacíos, puedes continuar.
  - id: c6-entrar-al-transito
    title: Entrar y salir del tránsito
    rule: No tienes preferencia al entrar o salir de un inmueble, al partir tras una detención ni al dejar una pista bloqueada.
    source: p. 85
    page: entrar-y-salir
    questions:
      - variation: 1
        situation: true
        text: Sales del estacionamiento de un supermercado. Por la calle viene una ciclista desde tu izquierda y por la acera, un peatón. ¿Quién pasa antes que tú?
        answer: Los dos
        wrong:
          - text: Solo el peatón
            note: La regla de la derecha no corre al salir de un estacionamiento.
          - text: Solo la ciclista
            note: La acera sigue siendo de los peatones frente a una salida de autos.
        explanation: Quien se incorpora a la circulación cede a todos los que ya están en ella, a pie o sobre ruedas.
      - variation: 2
        situation: true
        text: En esta calle de un solo sentido, un camión se detuvo de pronto en tu pista. ¿Quién tiene la preferencia en la pista libre?
        picture: c6-pista-bloqueada
        alt: Tu auto señaliza a la izquierda detrás de un camión detenido. El auto A viene un poco más atrás por la pista vecina
        answer: A, y todos los que vengan por ella
        wrong:
          - text: Yo, desde que señalizo el cambio
            note: El intermitente no te da derecho a entrar.
          - text: Un auto de cada pista, por turnos
            note: Alternarse es una cortesía, no una obligación.
        explanation: Un obstáculo en tu pista no te da prioridad en la otra. Esperas hasta tener un espacio seguro.
      - variation: 3
        situation: true
        text: Paraste diez segundos junto a la solera para dejar a tu hermana. Señalizas para partir y ves venir un auto por detrás. ¿Quién debe ceder?
        answer: Yo, por breve que haya sido la detención
        wrong:
          - text: Él, desde que enciendo el intermitente
            note: El intermitente avisa, pero no te da el paso.
          - text: Yo, pero solo si llegué a apagar el motor
            note: Basta una detención, con el motor andando, para perder la preferencia.
        explanation: Al ponerte en marcha vuelves a entrar al tránsito, y quienes ya circulan pasan primero.
  - id: c6-ceder-a-emergencia
    title: Vehículos de emergencia
    rule: Cede el paso al vehículo de emergencia que use luces o sirena. Hazte a un lado, detente si es necesario y déjalo cruzar primero.
    source: p. 85
    page: emergencia
    questions:
      - variation: 1
        text: ¿Cuándo estás obligado a darle el paso a una ambulancia?
        answer: Cuando usa las balizas, la sirena o ambas
        wrong:
          - text: Solo cuando usa balizas y sirena a la vez
            note: Cualquiera de las dos señales es suficiente.
          - text: Siempre, aunque lleve todo apagado
            note: Sin señales de emergencia circula como un vehículo más.
        explanation: La preferencia nace de las señales luminosas o acústicas, que avisan que va a una urgencia.
      - variation: 2
        situation: true
        text: Un carro de Bomberos con sirena se acerca por detrás, en tu misma pista. ¿Qué haces?
        answer: Despejo la pista y, si hace falta, paro
        wrong:
          - text: Me detengo de inmediato donde estoy
            note: Detenido en medio de la pista te conviertes en un obstáculo.
          - text: Sigo delante de él sin cambiar de ritmo
            note: Delante de él le cierras el camino; necesita que te corras a un lado.
        explanation: Lo esencial es dejarle un pasillo. La detención viene después, si es necesaria para que termine de pasar.
      - variation: 3
        situation: true
        text: Vas por esta pista y oyes una sirena que se acerca por detrás. ¿Qué debes hacer?
        picture: c6-pista-sos
        alt: Tu auto va por la pista central de tres, que tiene pintadas las palabras PISTA, VEH y SOS
        answer: Dejar la pista apenas sea seguro
        wrong:
          - text: Quedarme en ella y bajar la velocidad
            note: Justamente por esa pista pasará el vehículo de emergencia.
          - text: Detenerme en ella hasta que pase
            note: No es un refugio; detenido ahí le cierras el camino.
        explanation: Es una pista prioritaria para vehículos de emergencia. Cuando se acerca uno, hay que desocuparla.
