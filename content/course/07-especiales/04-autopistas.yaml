id: t7-autopistas
title: Autopistas
pages:
  - key: antes
    title: Antes de tomar la autopista
    body: |
      En una autopista todo pasa más rápido y no hay dónde parar a resolver un olvido. Decide antes por dónde vas a entrar y por dónde vas a salir, y revisa:

      - la presión de los neumáticos;
      - el combustible, el aceite y el agua, al menos para llegar a la siguiente estación de servicio;
      - la limpieza de vidrios, espejos y focos.

      Si tu vehículo no logra una velocidad acorde con el resto, elige otro camino: ir demasiado lento también pone en riesgo a los demás.

      ### El peaje electrónico

      Algunas autopistas no tienen casetas. Unos pórticos detectan el **TAG o Televía** de tu auto y el cobro llega después.

      ![Señal blanca con un auto bajo unas ondas, dentro de un círculo rojo](sign-RR-10)

      Esta señal reserva la vía a quienes llevan Televía o usan un **sistema complementario**, es decir, otra forma de pago aceptada por la concesionaria. La más conocida es el **pase diario**. Si no tienes TAG, averigua con la empresa cómo conseguirlo.

      > Que no haya barrera no significa que puedas pasar. Usar la autopista sin ningún sistema de pago se sanciona, aunque sea una vez.
  - key: entrar
    title: Entrar y elegir pista
    body: |
      A la autopista se entra por la **pista de aceleración**, y su nombre dice para qué sirve.

      1. Úsala para igualar la velocidad del tránsito.
      2. Busca un espacio por los espejos y **confírmalo girando la cabeza**.
      3. Señaliza e incorpórate.
      4. Quédate un rato en la pista derecha, hasta acostumbrarte al ritmo, antes de sobrepasar a nadie.

      ![Un auto gana velocidad en la pista de aceleración y se incorpora detrás de otro](c7-entrada-autopista)

      **La prioridad es de quienes ya van por la autopista.** Si no aparece un espacio seguro, detente en la pista de aceleración y espéralo. La berma no es una prolongación de esa pista.

      Cuando seas tú quien va por la autopista, ayuda a entrar: afloja el acelerador, cámbiate de pista o, si resulta mejor, acelera un poco sin pasarte del límite.

      ### Ya adentro

      Tu lugar es la **pista derecha**. La izquierda se usa para sobrepasar, y después se deja libre. El orden es espejos, señalizador y maniobra, porque de atrás pueden venir muy rápido. A una moto déjale el mismo espacio lateral que a un auto.

      Lleva una velocidad pareja y al menos tres segundos de distancia con el de adelante.
  - key: monotonia
    title: Las trampas de un camino fácil
    body: |
      Una vía recta, ancha y sin cruces tiene sus propios peligros.

      ### Dejas de sentir la velocidad

      Tras unas decenas de kilómetros, el cuerpo se acostumbra y crees ir **más lento de lo que vas**. Sin darte cuenta, te acercas demasiado al vehículo de adelante. El engaño es mayor al salir: 80 km/h pueden sentirse como 50. El remedio es mirar seguido el **velocímetro**, que casi nunca se equivoca.

      ### Te da sueño

      La monotonía cansa. Mantén el auto ventilado y, si aparece el sueño, **sal de la autopista** y descansa en un lugar seguro.

      ### La berma parece un buen lugar para parar

      No lo es. En una autopista puedes detenerte por dos motivos:

      - una emergencia;
      - una orden de Carabineros.

      Contestar el teléfono, mirar el mapa o dormir una siesta no son emergencias, y encender las intermitentes no cambia eso. Tampoco puedes estacionar, caminar, ni tomar o dejar pasajeros. La prohibición abarca las pistas, las **bermas y los accesos**.
  - key: salir
    title: Cómo salir
    body: |
      Las salidas están a la derecha, salvo que las señales indiquen otra cosa. Una buena salida se prepara con tiempo:

      1. Lee los letreros y ubícate pronto en la pista derecha.
      2. Señaliza a la derecha.
      3. Pasa a la **pista de desaceleración**. La reconoces porque su línea segmentada es **más ancha** que las demás.
      4. Reduce la velocidad, guiándote por el velocímetro.

      ![Tres paneles azules con tres, dos y una barra diagonal](sign-ID-2)

      Las **balizas de acercamiento** hacen la cuenta regresiva: tres barras, 300 metros; dos barras, 200; una barra, 100. Miden lo que falta para el **inicio** de la pista de desaceleración, así que al verlas ya deberías ir por la derecha.

      Tómate en serio el último paso. Muchas salidas terminan en una **curva cerrada**, y llegas a ella justo cuando peor percibes tu velocidad, después de un largo rato andando rápido.
concepts:
  - id: c7-televia
    title: Peaje electrónico
    rule: En una autopista con cobro electrónico necesitas TAG u otra forma de pago, como el pase diario; usarla sin ninguna se sanciona.
    source: pp. 116, 151
    page: antes
    questions:
      - variation: 1
        situation: true
        text: Llegas a Santiago en un auto sin TAG y en el acceso a una autopista ves esta señal. ¿Cómo puedes usar esa vía?
        picture: sign-RR-10
        alt: Señal blanca con un auto bajo unas ondas y la leyenda SOLO TELEVÍA O SISTEMA COMPLEMENTARIO
        answer: Con un pase diario
        wrong:
          - text: Pagando en efectivo al salir
            note: Donde está esta señal el cobro es electrónico, sin caseta para pagar.
          - text: De ningún modo, hasta instalar un TAG
            note: La señal admite también un sistema complementario de pago.
        explanation: El sistema complementario es otra forma de pago que ofrece la concesionaria a quien no tiene el dispositivo, como el pase diario.
      - variation: 2
        text: Óscar usa una vez una autopista de cobro electrónico, sin TAG, y no contrata ninguna otra forma de pago. ¿Qué ocurre con ese viaje?
        answer: Se sanciona, sin necesidad de que vuelva a hacerlo
        wrong:
          - text: Se cobra sin multa, con el permiso de circulación
            note: El permiso de circulación no es un medio para pagar peajes.
          - text: Queda anotado, y se sanciona si lo repite
            note: No existe una primera pasada de cortesía.
        explanation: La falta de barreras no hace libre el paso. Circular sin ningún medio de pago está sancionado.
      - variation: 3
        text: En las autopistas con Televía se admite también un «sistema complementario». ¿Qué es?
        answer: Otra forma de pago que ofrece la concesionaria
        wrong:
          - text: Una pista con caseta para pagar en efectivo
            note: En estas vías el cobro es electrónico, sin casetas.
          - text: Una calle lateral gratuita, para autos sin TAG
            note: No es otro camino, sino otra manera de pagar por el mismo.
        explanation: El peaje lo cobra la concesionaria, y con ella se averiguan las alternativas al TAG, como el pase diario.
  - id: c7-entrar-autopista
    title: Entrar a una autopista
    rule: Iguala la velocidad del tránsito en la pista de aceleración y cede el paso a quienes van por la autopista; sin un espacio seguro, detente y espera.
    source: p. 116
    page: entrar
    questions:
      - variation: 1
        text: Los autos A y B van a la misma velocidad y llegarán casi juntos al mismo punto. ¿Cuál tiene la prioridad?
        picture: c7-incorporacion
        alt: Autopista vista desde arriba. A va por la pista derecha y B, un poco más adelante, por una pista lateral que se termina
        answer: A, porque ya va por la autopista
        wrong:
          - text: B, porque viene por la derecha
            note: La preferencia de la derecha es para los cruces, no para el acceso a una autopista.
          - text: B, porque su pista está por terminarse
            note: Que su pista se acabe no le da prioridad. Si no hay espacio, debe esperar.
        explanation: Quien se incorpora se adapta al tránsito de la autopista. A puede facilitarle la entrada, pero B no puede contar con eso.
      - variation: 2
        situation: true
        text: Avanzas por la pista de aceleración y el tránsito viene tan junto que no encuentras ningún espacio seguro. ¿Qué haces?
        answer: Me detengo en esa pista hasta que se abra uno
        wrong:
          - text: Sigo despacio por la berma hasta que se abra uno
            note: La berma no se usa para circular, tampoco para alargar la entrada.
          - text: Señalizo y entro de a poco hasta que me abran uno
            note: Señalizar no te da derecho a forzar la entrada, y en esa pista puedes parar a esperar.
        explanation: Lo normal es entrar sin detenerse, pero la prioridad es de los otros. Si no hay brecha, se espera en la pista de aceleración.
      - variation: 3
        situation: true
        text: Estás por incorporarte a una autopista donde el tránsito fluye a unos 90 km/h, dentro del límite. ¿A qué velocidad conviene dejar la pista de acceso?
        answer: A unos 90 km/h, para entrar ya con la velocidad ganada
        wrong:
          - text: A unos 70 km/h, para tener un margen de seguridad
            note: Esa diferencia no da margen, sino que obliga a frenar a quienes vienen detrás.
          - text: A unos 50 km/h, para acelerar una vez adentro
            note: La velocidad se gana antes de entrar, en la pista de aceleración.
        explanation: La pista de aceleración existe para que iguales el ritmo antes de entrar. Así nadie tiene que frenar ni esquivarte.
  - id: c7-circular-autopista
    title: Uso de las pistas en autopista
    rule: En autopista circula por la pista derecha, y déjala solo para sobrepasar con buen espacio lateral o para facilitar una entrada.
    source: pp. 116-117, 120
    page: entrar
    questions:
      - variation: 1
        situation: true
        text: Vas a 100 km/h por una autopista de tres pistas, con máxima de 120. Acabas de sobrepasar a un camión y el camino está despejado. ¿Por cuál sigues?
        answer: Por la derecha, hasta que deba sobrepasar de nuevo
        wrong:
          - text: Por la del centro, mientras siga despejada
            note: Parece cómodo, pero si no vas sobrepasando te toca la derecha.
          - text: Por cualquiera, mientras respete la máxima
            note: Ir dentro del límite no te deja elegir pista. Las otras son para sobrepasar.
        explanation: La pista normal de circulación es la derecha. Las demás se ocupan mientras dura el sobrepaso.
      - variation: 2
        situation: true
        text: Recién entraste a la autopista y más adelante va un bus algo más lento que tú. ¿Qué conviene hacer primero?
        answer: Quedarme un rato detrás de él
        wrong:
          - text: Señalizar y sobrepasarlo
            note: Todavía no calculas bien a qué velocidad vienen por la otra pista.
          - text: Cambiarme a la pista izquierda
            note: Recién incorporado te corresponde la derecha, hasta habituarte al ritmo.
        explanation: Vienes de una vía más lenta y necesitas un rato para ajustar tu percepción. El sobrepaso viene después.
      - variation: 3
        situation: true
        text: En la autopista vas a sobrepasar a una moto que va por la pista derecha. No hay viento. ¿Qué separación lateral debes dejarle, como mínimo?
        answer: La misma que a un auto
        wrong:
          - text: La mitad que a un auto
            note: La moto es más angosta, pero también menos estable, y puede moverse dentro de su pista.
          - text: El doble que a un auto
            note: Puedes dejar más si hay espacio, pero no es el mínimo que se pide.
        explanation: Una moto se sobrepasa como cualquier vehículo, por la izquierda y con la misma separación que darías a un automóvil.
  - id: c7-ceguera-velocidad
    title: Acostumbrarse a la velocidad
    rule: Tras un rato a alta velocidad crees ir más lento de lo que vas; guíate por el velocímetro, sobre todo al salir de la autopista.
    source: pp. 96, 117-118
    page: monotonia
    doublePoint: true
    questions:
      - variation: 1
        situation: true
        text: Después de una hora a 120 km/h tomas una salida y frenas hasta sentir que vas a unos 50 km/h. ¿Qué es probable que marque el velocímetro?
        answer: Cerca de 80 km/h
        wrong:
          - text: Cerca de 50 km/h
            note: Después de tanto rato a alta velocidad, tu sensación deja de ser confiable.
          - text: Cerca de 30 km/h
            note: El error va hacia el otro lado, y se frena de menos.
        explanation: Al acostumbrarte a ir rápido, cualquier velocidad menor parece lentísima. Por eso en la salida se mira el velocímetro.
      - variation: 2
        text: ¿Qué error suele cometer quien lleva decenas de kilómetros de autopista y se ha «cegado» por la velocidad?
        answer: Seguir demasiado de cerca al vehículo de adelante
        wrong:
          - text: Frenar más de la cuenta al tomar una salida
            note: Le pasa lo contrario, pues frena poco porque cree que ya va lento.
          - text: Ir aflojando la marcha sin darse cuenta
            note: Como siente que va lento, no tiende a aflojar la marcha.
        explanation: Como cree ir más despacio, acepta una distancia que a su velocidad real no le alcanza para frenar.
      - variation: 3
        situation: true
        text: Tras dos horas por la Ruta 5 entras a Chillán y reduces hasta que el velocímetro marca 50 km/h. ¿Qué sensación engañosa debes esperar?
        answer: Que el auto apenas avanza
        wrong:
          - text: Que el auto sigue muy rápido
            note: Ocurre al revés, porque tu referencia es la velocidad de la carretera.
          - text: Que el auto acelera por su cuenta
            note: El engaño va hacia el otro lado, y te tienta a acelerar.
        explanation: El que se equivoca es tu cuerpo, no el instrumento. Si aceleras hasta sentirte cómodo, quedarás sobre el límite.
  - id: c7-detenerse-autopista
    title: Detenerse en una autopista
    rule: En una autopista, con sus bermas y accesos, solo puedes detenerte por una emergencia o por orden de Carabineros.
    source: p. 117
    page: monotonia
    questions:
      - variation: 1
        situation: true
        text: Vas por la autopista y tu amiga te pide bajarse, porque vive junto a la próxima pasarela. ¿Cuál es el primer lugar donde puedes dejarla?
        answer: Una calle vecina, después de la salida
        wrong:
          - text: La berma, con las intermitentes encendidas
            note: Las intermitentes no convierten en emergencia la bajada de un pasajero.
          - text: El acceso, donde el tránsito ya va despacio
            note: La prohibición de tomar o dejar personas incluye los accesos.
        explanation: En ninguna parte de una autopista se toman o dejan pasajeros. Tienes que salir de ella primero.
      - variation: 2
        situation: true
        text: A media tarde, en la autopista, empiezas a bostezar y notas cansancio. La próxima salida está a 2 km. ¿Qué haces?
        answer: Sigo hasta ella y descanso afuera
        wrong:
          - text: Descanso ya en la berma, lejos de las pistas
            note: La berma es para emergencias, y estacionar en ella está prohibido.
          - text: Descanso junto al primer teléfono SOS
            note: Ese lugar es para quien tiene una pana y necesita pedir ayuda.
        explanation: Un auto detenido en la berma queda expuesto al tránsito rápido. Para descansar se abandona la vía.
      - variation: 3
        text: ¿Cuál de estos motivos permite detenerse en la berma de una autopista?
        answer: Una indicación de Carabineros
        wrong:
          - text: Contestar una llamada sin distraerse
            note: Para hablar con el auto detenido hay que salir de la autopista.
          - text: Cambiar de conductor en un viaje largo
            note: El relevo se puede planificar, así que no es una emergencia.
        explanation: Hay dos motivos válidos, que son una emergencia y la orden de Carabineros. Lo demás puede esperar hasta una salida.
  - id: c7-salir-autopista
    title: Salir de una autopista
    rule: Para salir, ubícate con tiempo a la derecha y reduce en la pista de desaceleración, anunciada por balizas y marcada con segmentos más anchos.
    source: p. 118
    page: salir
    questions:
      - variation: 1
        situation: true
        text: En la autopista pasas, una tras otra, junto a estas tres señales. ¿Hasta qué punto miden la distancia?
        picture: sign-ID-2
        alt: Tres paneles azules que dicen 300 m, 200 m y 100 m, con tres, dos y una barra diagonal
        answer: Hasta el inicio de una pista de desaceleración
        wrong:
          - text: Hasta un cruce ferroviario a nivel
            note: En otros países hay paneles parecidos para eso. En Chile anuncian una salida.
          - text: Hasta el próximo pórtico de peaje
            note: El cobro se anuncia con otras señales, sin barras diagonales.
        explanation: Son las balizas de acercamiento a una salida. Cada barra equivale a 100 m hasta el punto donde nace la pista para salir.
      - variation: 2
        text: ¿Cómo se distingue en el pavimento la pista de desaceleración de una autopista?
        answer: Por una línea segmentada más ancha
        wrong:
          - text: Por una línea segmentada de color amarillo
            note: Lo que cambia es el grosor de los trazos, no su color.
          - text: Por una línea continua doble
            note: Una línea continua no se podría cruzar para tomar la salida.
        explanation: Los trazos más gruesos avisan que esa pista se separa de la autopista, y al ser segmentados puedes cruzarlos.
      - variation: 3
        situation: true
        text: Tu salida es la próxima y ves aparecer la primera de estas señales. ¿Cómo deberías ir en ese momento?
        picture: sign-ID-2
        alt: Tres paneles azules que dicen 300 m, 200 m y 100 m, con tres, dos y una barra diagonal
        answer: Ya ubicado en la pista de la derecha
        wrong:
          - text: Ya dentro de la pista de desaceleración
            note: Esa pista todavía no empieza. Las balizas cuentan lo que falta para su inicio.
          - text: Señalizando para dejar la pista izquierda
            note: Quedan pocos segundos, y podrías no encontrar un espacio para cambiarte.
        explanation: A velocidad de autopista, 300 m pasan en unos diez segundos. El cambio a la derecha se hace antes, al leer los letreros de tu salida.
