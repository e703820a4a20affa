id: t9-infracciones
title: Infracciones y sanciones
pages:
  - key: no-chat
    title: La Ley No Chat
    body: |
      La **Ley No Chat** prohíbe conducir **manipulando**, con una mano o con las dos, un celular o cualquier aparato electrónico **que no venga de fábrica** en el vehículo. Da igual si es para llamar, escribir, mandar un audio o tocar el mapa. Es una infracción **gravísima**, y rige también en bicicleta.

      Sigues conduciendo aunque el auto no avance: la prohibición vale **en una luz roja, en un taco y ante un PARE**.

      Esos aparatos se pueden usar con **manos libres**, es decir, con un sistema que te deje mantener **las dos manos en el volante** sin descuidar la conducción. No cuenta como manos libres:

      - sujetar el teléfono junto a la oreja, con el hombro o con un accesorio;
      - llevarlo sobre las piernas o en la muñeca;
      - tener que tocarlo para usarlo, aunque vaya en un soporte.

      > Programa la ruta antes de partir, con el auto estacionado, y sigue las indicaciones por audio. Si debes contestar y no tienes manos libres, busca un lugar seguro y detente.
  - key: gravisimas
    title: Las infracciones gravísimas
    body: |
      La Ley de Tránsito ordena las infracciones en cuatro clases: **gravísimas, graves, menos graves y leves**. La clase decide el monto de la multa y si tu licencia corre peligro.

      Las gravísimas son pocas, y vale la pena aprenderlas de memoria:

      - No detenerse ante una **luz roja** o una señal **PARE**.
      - Conducir **sin haber obtenido licencia**.
      - Conducir **manipulando un celular** u otro aparato electrónico.
      - Llevar a **menores de 12 años adelante**, salvo en un vehículo de cabina simple y con el sistema de retención apropiado.
      - No usar el **sistema de retención infantil** con niñas y niños que deben usarlo.
      - Circular **sin patente**, o con ella oculta o ilegible.
      - Superar el límite de velocidad en **más de 20 km/h**, y hasta en 60.

      > No te guíes por lo peligrosa que parece una falta. Pasarse un PARE es gravísima; no respetar un CEDA EL PASO, ir contra el tránsito o no usar el cinturón son graves.
  - key: graves
    title: Las infracciones graves
    body: |
      Es la lista más larga. Agruparla ayuda a recordarla.

      **Quien conduce**

      - Manejar en malas condiciones físicas o psíquicas, o con licencia de otra clase.
      - Ir sin cinturón, tú o tus pasajeros.
      - Desobedecer a Carabineros o a un inspector fiscal.

      **Las maniobras**

      - No respetar las señales, salvo el PARE y la luz roja, que son gravísimas.
      - No respetar la preferencia de un peatón o de otro vehículo.
      - Ir contra el tránsito o por la izquierda del eje, o virar mal.
      - Sobrepasar por la berma, o adelantar en puentes, túneles, curvas, cimas, pasos de peatones o cruces no regulados.
      - No detenerse antes de una línea férrea.
      - Estacionar o detenerse en un cruce, puente, túnel, cuesta o curva, o en la berma de un camino de dos o más pistas por sentido.

      **El vehículo**

      - Llevar frenos, dirección o neumáticos en mal estado.
      - Andar sin luces cuando se exigen, o no bajarlas ante otro vehículo.
      - Infringir las normas de emisiones o una restricción ambiental.
      - No llevar vigentes el SOAP, el permiso o la revisión técnica.
  - key: menos-graves
    title: Menos graves y leves
    body: |
      «Menos grave» no es una forma de decir: es el nombre de la tercera clase de infracciones, entre las graves y las leves. Algunos ejemplos:

      - **No señalizar** antes de virar.
      - **Virar en U** donde está prohibido.
      - Retroceder fuera de los casos permitidos.
      - Salirse de la pista, o cambiarse de sorpresa obstruyendo a otros.
      - **Estacionar en un lugar prohibido**, salvo los sitios más peligrosos, como un puente o un cruce, donde la falta es grave.
      - Usar mal las luces o llevar focos no permitidos.
      - No actuar como corresponde ante un vehículo de emergencia con sirena y balizas.
      - Llevar carga o pasajeros que te tapen la vista o te estorben los mandos.
      - Dañar o alterar una señal de tránsito.
      - **No renovar la licencia** a tiempo.
      - No informar al registro las alteraciones importantes del vehículo.

      Las **leves** no tienen lista. Es leve **toda otra transgresión** de la Ley de Tránsito que no esté en las tres clases anteriores, y también se multa.
  - key: velocidad
    title: Cuánto pesa cada kilómetro de más
    body: |
      El exceso de velocidad no pertenece a una sola clase de infracción. Sube de categoría según **cuántos km/h te pasas del límite** de esa vía, sea cual sea ese límite.

      | Exceso | Clase | Suspensión |
      | --- | --- | --- |
      | Hasta 10 km/h | Menos grave | No |
      | De 11 a 20 km/h | Grave | Si acumulas dos |
      | Más de 20 y hasta 60 km/h | Gravísima | 5 a 45 días |

      Si te pasas en **más de 60 km/h**, la suspensión parte en **6 meses**, y aumenta si reincides o causas un siniestro con víctimas.

      Prueba con una calle de 50 km/h. A 58 cometes una infracción menos grave; a 68, una grave, y a 80, una gravísima que te deja sin licencia por un tiempo.

      Lo que cuenta es la diferencia, no lo que marca el velocímetro: ir a 80 en esa calle se castiga más que ir a 118 en una carretera de 100.

      > Ningún exceso de velocidad es una infracción leve.
  - key: sanciones
    title: Multas, suspensión y cárcel
    body: |
      Las multas se fijan en **UTM**, una unidad cuyo valor en pesos cambia cada mes.

      | Infracción | Multa |
      | --- | --- |
      | Gravísima | 1,5 a 3 UTM |
      | Grave | 1 a 1,5 UTM |
      | Menos grave | 0,5 a 1 UTM |
      | Leve | 0,2 a 0,5 UTM |

      **Además de la multa**, la licencia se suspende:

      - de **5 a 45 días**, desde la primera vez, por gravísimas como pasarse una luz roja o un PARE, manipular el celular o llevar mal a una niña o un niño;
      - por acumular **dos infracciones graves o gravísimas en 12 meses**, aunque sean faltas distintas y caigan en años diferentes. Por ejemplo, ir sin cinturón y no ceder el paso a un peatón son dos graves.

      Los plazos crecen si reincides o hay víctimas, y puedes llegar a perder la licencia.

      ### Lo que ya es delito

      Algunas conductas pueden llevarte a la **cárcel**:

      - conducir con una **licencia falsa, ajena** u obtenida con fraude;
      - presentar **certificados falsos** para obtenerla;
      - usar una **patente falsa**, adulterada o de otro vehículo;
      - conducir en **estado de ebriedad** o bajo el efecto de drogas.
concepts:
  - id: c9-ley-no-chat
    title: Ley No Chat
    rule: Está prohibido conducir cualquier vehículo manipulando un aparato electrónico que no venga de fábrica, incluso en una luz roja o en un taco.
    source: p. 141
    page: no-chat
    questions:
      - variation: 1
        situation: true
        text: Llevas cinco minutos sin avanzar en un taco de Américo Vespucio. Pones neutro y freno de mano, y escribes en el celular que llegarás tarde. ¿Cómo lo trata la ley?
        answer: Lo sanciona igual que en marcha
        wrong:
          - text: Lo sanciona como una falta menor
            note: La infracción es gravísima, avance o no el auto.
          - text: Lo permite mientras la fila no se mueva
            note: Sigues en la circulación, así que para la ley sigues conduciendo.
        explanation: La prohibición vale también en un taco, una luz roja o un PARE. Para escribir tienes que salir del tránsito y parar en un lugar seguro.
      - variation: 2
        text: ¿Cuál de estas acciones queda fuera de la prohibición de la Ley No Chat?
        answer: Tocar la pantalla que el auto trae de fábrica
        wrong:
          - text: Tocar un GPS portátil pegado al parabrisas
            note: La ley abarca cualquier aparato electrónico agregado al vehículo, no solo teléfonos.
          - text: Tocar el celular mientras pedaleas en bicicleta
            note: La ley incluye a quienes conducen ciclos.
        explanation: La ley se refiere a los aparatos que no vienen incorporados de fábrica. Aun así, la pantalla del auto también distrae y tu deber es atender al tránsito.
      - variation: 3
        situation: true
        text: Antes de partir programaste la ruta en el mapa de tu celular y lo pusiste en un soporte. ¿Qué uso puedes darle en el camino?
        answer: Oír las indicaciones que te va dando
        wrong:
          - text: Oírlo, y corregir la ruta en una luz roja
            note: Esperar en un semáforo es parte de la conducción, y tocarlo es manipularlo.
          - text: Ninguno, porque no viene de fábrica
            note: Lo prohibido es manipularlo. Escuchar sus instrucciones está permitido.
        explanation: La ruta se programa antes de partir, en un lugar seguro. En el camino puedes seguir las instrucciones por audio.
  - id: c9-manos-libres
    title: Qué es manos libres
    rule: Manos libres es un sistema que te deja ambas manos en el volante, sin tocar el aparato ni sostenerlo junto al oído o con el cuerpo.
    source: p. 141
    page: no-chat
    questions:
      - variation: 1
        situation: true
        text: Te entra una llamada mientras conduces. ¿Qué forma de hablar cuenta como manos libres?
        answer: Por los parlantes del auto, contestando con la voz
        wrong:
          - text: Por el altavoz, con el teléfono sobre las piernas
            note: Si lo sostienes con una parte del cuerpo, no es manos libres.
          - text: Por un reloj inteligente, sin soltar el volante
            note: Los aparatos sujetos en la muñeca están excluidos.
        explanation: El sistema debe funcionar sin que toques el aparato ni lo sostengas con el cuerpo.
      - variation: 2
        situation: true
        text: Un conductor habla con el celular sujeto contra la oreja por un cintillo y lleva las dos manos en el volante. ¿Cumple la Ley No Chat?
        answer: No, porque fijarlo al oído no es manos libres
        wrong:
          - text: Sí, porque no lo sostiene con las manos
            note: El reglamento excluye cualquier sistema que sujete el aparato a la altura del oído.
          - text: No, porque toda llamada al volante está prohibida
            note: Se puede hablar con un verdadero sistema de manos libres.
        explanation: Tener las manos desocupadas no basta. Sujetar el teléfono junto a la oreja, con lo que sea, no está permitido.
      - variation: 3
        situation: true
        text: Manejas con el celular en un soporte, conectado por Bluetooth. Tocas su pantalla para iniciar un audio y lo grabas con las dos manos al volante. ¿Cuenta como manos libres?
        answer: No, porque igual tuviste que operarlo con un dedo
        wrong:
          - text: Sí, porque hablas en vez de escribir
            note: Enviar audios tocando el aparato está tan prohibido como escribir.
          - text: Sí, porque no lo sostienes en ningún momento
            note: El soporte no sirve de nada si igual tienes que tocar el teléfono.
        explanation: Un sistema es de manos libres cuando las dos pueden quedarse en el volante todo el tiempo.
  - id: c9-gravisimas
    title: Infracciones gravísimas
    rule: Son gravísimas pasarse una luz roja o un PARE, conducir sin haber obtenido licencia, sin patente o manipulando el celular, y llevar mal a niñas y niños.
    source: p. 143
    page: gravisimas
    questions:
      - variation: 1
        situation: true
        text: Llegas a esta señal, ves que no viene nadie y cruzas muy despacio, sin detenerte. ¿Qué clase de infracción cometes?
        picture: sign-RPI-2
        alt: Una señal roja de ocho lados con letras blancas
        answer: Gravísima
        wrong:
          - text: Grave
            note: Es grave no respetar otras señales, pero el PARE está en una clase superior.
          - text: Menos grave
            note: Que no viniera nadie o que pasaras despacio no rebaja la falta.
        explanation: No detenerse ante un PARE se castiga igual que pasar con luz roja, con multa y suspensión de la licencia.
      - variation: 2
        text: ¿Cuál de estas conductas es una infracción gravísima?
        answer: Llevar a un niño de 10 años de copiloto en un sedán
        wrong:
          - text: Circular una cuadra contra el sentido del tránsito
            note: Es muy peligroso, pero la ley lo clasifica como grave.
          - text: Adelantar a un camión al acercarse a una curva cerrada
            note: Los adelantamientos en lugares prohibidos son infracciones graves.
        explanation: Los menores de 12 años viajan atrás, salvo en vehículos de cabina simple. La ley pone su protección en la clase más alta.
      - variation: 3
        situation: true
        text: En un control detienen a tres personas al volante de un auto. ¿Cuál comete una infracción gravísima?
        answer: La que no ha sacado licencia
        wrong:
          - text: La que tiene licencia solo para motos
            note: Conducir con una licencia de otra clase es una infracción grave.
          - text: La que va sin cinturón de seguridad
            note: No usar el cinturón es una infracción grave.
        explanation: Conducir sin haber obtenido licencia es gravísima, porque esa persona no ha demostrado ante nadie que puede hacerlo.
  - id: c9-graves
    title: Infracciones graves
    rule: Son graves, entre otras, no usar cinturón, no respetar una señal o una preferencia, y circular con el vehículo en mal estado o sin sus documentos vigentes.
    source: pp. 143-144
    page: graves
    questions:
      - variation: 1
        situation: true
        text: En un cruce no respetas esta señal y obligas a frenar a otro auto. ¿Qué clase de infracción cometes?
        picture: sign-RPI-1
        alt: Una señal triangular con la punta hacia abajo, blanca y con borde rojo
        answer: Grave
        wrong:
          - text: Gravísima
            note: Entre las señales, esa clase se reserva para el PARE y la luz roja.
          - text: Menos grave
            note: No respetar una señal o una preferencia pesa más que eso.
        explanation: Desobedecer un CEDA EL PASO es grave, como ocurre con las señales en general y con el derecho preferente de paso.
      - variation: 2
        situation: true
        text: Carabineros revisa tu auto y encuentra tres problemas. ¿Cuál de ellos está clasificado como infracción grave, ni más ni menos?
        answer: Un neumático está en mal estado
        wrong:
          - text: La patente está tan gastada que no se lee
            note: Una patente ilegible es una infracción gravísima.
          - text: Lleva focos adicionales no permitidos
            note: Llevar focos no autorizados es una infracción menos grave.
        explanation: Basta un neumático en mal estado para que la falta sea grave, igual que con los frenos o la dirección deficientes.
      - variation: 3
        text: ¿Qué infracción pertenece a la misma clase que llevar a un pasajero adulto sin cinturón?
        answer: Circular con la revisión técnica vencida
        wrong:
          - text: Virar en una esquina sin señalizar
            note: Esa es menos grave, una clase más abajo.
          - text: Escribir un mensaje en un semáforo
            note: Esa es gravísima, una clase más arriba.
        explanation: Las dos son graves. Si cometes ambas dentro de 12 meses, te suspenden la licencia.
  - id: c9-menos-graves
    title: Infracciones menos graves y leves
    rule: Son menos graves faltas como no señalizar, virar en U donde se prohíbe o no renovar la licencia; es leve toda la que no figura en otra clase.
    source: pp. 144-145
    page: menos-graves
    questions:
      - variation: 1
        situation: true
        text: Doblas en una esquina desde la pista correcta, pero olvidas poner el intermitente. ¿Qué clase de infracción es?
        answer: Menos grave
        wrong:
          - text: Leve
            note: Parece un detalle, pero la ley lo incluye expresamente en una clase superior.
          - text: Grave
            note: Es grave virar en forma incorrecta; la falta de aviso se clasifica aparte.
        explanation: No señalizar antes de virar está en la tercera clase, junto con el viraje en U prohibido y el cambio sorpresivo de pista.
      - variation: 2
        text: ¿Qué infracciones considera leves la Ley de Tránsito?
        answer: Las que no figuran en las otras tres clases
        wrong:
          - text: Las que no llegan a causar daños ni lesiones
            note: La clase depende de la conducta, aunque no haya tenido consecuencias.
          - text: Las que se cometen con el auto detenido
            note: Con el auto detenido se pueden cometer faltas graves e incluso gravísimas.
        explanation: La ley enumera las gravísimas, las graves y las menos graves. Cualquier otra transgresión es leve, y también tiene multa.
      - variation: 3
        situation: true
        text: Te multan por estacionar junto a un grifo, a mitad de cuadra. A una amiga la multan por estacionar sobre un puente. ¿Cómo se clasifican las dos faltas?
        answer: La tuya es menos grave y la de ella, grave
        wrong:
          - text: La tuya es leve y la de ella, menos grave
            note: Cada una está una clase más arriba.
          - text: Las dos son infracciones menos graves
            note: Estacionar en un puente es más peligroso y sube de clase.
        explanation: Estacionar donde está prohibido es menos grave, salvo en sitios como puentes, túneles, cruces o curvas, donde pasa a ser grave.
  - id: c9-exceso-velocidad
    title: Sanción por exceso de velocidad
    rule: Pasarse hasta 10 km/h del límite es menos grave; de 11 a 20, grave, y más de 20, gravísima con suspensión, que sobre 60 parte en 6 meses.
    source: pp. 142-145
    page: velocidad
    doublePoint: true
    questions:
      - variation: 1
        situation: true
        text: Un radar mide a estos tres autos en la misma avenida. ¿Cuáles cometen una infracción gravísima?
        picture: c9-tres-velocidades
        alt: Una avenida con una señal de velocidad máxima 50. El auto A va a 68 km/h; el B, a 79, y el C, a 95
        answer: Los autos B y C
        wrong:
          - text: Solo el auto C
            note: El auto B se pasa en 29 km/h, y eso ya es gravísima.
          - text: Los autos A, B y C
            note: El auto A se pasa en 18 km/h, que es una infracción grave.
        explanation: El exceso es gravísimo cuando supera los 20 km/h. Con un límite de 50, eso ocurre sobre los 70 km/h.
      - variation: 2
        situation: true
        text: Te cursan un parte por ir a 108 km/h en un camino con máxima de 100. ¿Qué clase de infracción es?
        answer: Menos grave
        wrong:
          - text: Leve
            note: Ningún exceso de velocidad se clasifica como leve.
          - text: Grave
            note: Pasa a ser grave desde los 11 km/h de exceso.
        explanation: Superar el límite hasta en 10 km/h es el primer tramo de la escala, y ya está por encima de las faltas leves.
      - variation: 3
        situation: true
        text: Sorprenden por primera vez a un conductor a 125 km/h en una calle con máxima de 50. No hubo siniestro. ¿Qué suspensión de licencia le corresponde, como mínimo?
        answer: 6 meses
        wrong:
          - text: 45 días
            note: Ese es el tope cuando el exceso no pasa de 60 km/h, y aquí es de 75.
          - text: 3 meses
            note: Ese es el plazo inicial por conducir bajo la influencia del alcohol.
        explanation: Superar el límite en más de 60 km/h tiene una suspensión propia, mucho más larga que la de una infracción gravísima.
  - id: c9-suspension-licencia
    title: Suspensión de la licencia
    rule: Una gravísima como pasarse una luz roja suspende la licencia de 5 a 45 días; también la suspenden dos infracciones graves o gravísimas en 12 meses.
    source: pp. 142-143
    page: sanciones
    questions:
      - variation: 1
        situation: true
        text: Pasas con luz roja y te sorprenden. Es tu primera infracción y no hubo siniestro. ¿Qué sanción te espera?
        answer: Multa y suspensión de 5 a 45 días
        wrong:
          - text: Multa, sin suspensión por ser la primera
            note: Esta falta suspende la licencia desde la primera vez.
          - text: Multa y suspensión de 3 meses
            note: Los 3 meses corresponden a conducir bajo la influencia del alcohol.
        explanation: No detenerse ante una luz roja es gravísima, y la suspensión se suma a la multa aunque tu historial esté limpio.
      - variation: 2
        situation: true
        text: En octubre te sancionaron por ir sin cinturón y en marzo siguiente, por no ceder el paso a un peatón. Pagaste las dos multas. ¿Qué pasa con tu licencia?
        answer: Se suspende, porque sumas dos faltas graves
        wrong:
          - text: Se suspende, porque la segunda es gravísima
            note: Negarle el paso a un peatón es grave, y por sí solo no la suspende.
          - text: Se mantiene, porque fueron en años distintos
            note: Se cuentan 12 meses corridos, no el año calendario.
          - text: Se mantiene, porque hace falta una tercera
            note: Bastan dos infracciones graves para la suspensión.
        explanation: Las infracciones quedan anotadas aunque pagues. Dos graves o gravísimas dentro de 12 meses suspenden la licencia por acumulación.
      - variation: 3
        text: ¿Cuál de estas faltas basta, por sí sola, para que te suspendan la licencia?
        answer: Mandar un mensaje en un taco
        wrong:
          - text: Sobrepasar a otros autos por la berma
            note: Es grave, así que haría falta otra infracción dentro de 12 meses.
          - text: Cruzar una línea férrea sin parar
            note: Es grave, y una sola infracción grave no suspende la licencia.
        explanation: Manipular el celular es gravísima, incluso sin avanzar, y trae de 5 a 45 días de suspensión.
  - id: c9-delitos
    title: Delitos de tránsito
    rule: Usar una licencia o patente falsa o ajena, presentar certificados falsos y conducir en ebriedad o con drogas son delitos que pueden traer cárcel.
    source: p. 145
    page: sanciones
    questions:
      - variation: 1
        situation: true
        text: Un joven extravió su licencia y maneja con la de su hermano, auténtica y vigente. En un control la muestra como propia. ¿Con qué conducta equipara eso la ley?
        answer: Con manejar con una licencia falsa
        wrong:
          - text: Con manejar sin haber obtenido licencia
            note: Esa es una infracción gravísima; usar la de otra persona va más allá.
          - text: Con manejar con una licencia de otra clase
            note: Esa es una infracción grave, en la que nadie se hace pasar por otro.
        explanation: Conducir con la licencia de otra persona es un delito que puede traer cárcel, aunque el documento sea auténtico.
      - variation: 2
        text: ¿Cuál de estas conductas se castiga con cárcel, aunque no cause ningún siniestro?
        answer: Circular con la patente de otro auto tuyo
        wrong:
          - text: Circular sin ninguna de las dos patentes
            note: Es una infracción gravísima, pero no un delito.
          - text: Circular con los frenos en muy mal estado
            note: Es una infracción grave.
        explanation: Usar una placa que corresponde a otro vehículo es un delito, igual que usar una falsa o adulterada. No importa quién sea el dueño.
      - variation: 3
        text: Tres personas tienen una irregularidad con su licencia de conducir. ¿Cuál arriesga una pena de cárcel?
        answer: La que la pidió con un certificado escolar falso
        wrong:
          - text: La que maneja su auto hace años sin haberla sacado
            note: Es una infracción gravísima, pero no un delito.
          - text: La que maneja su auto con una que es para motos
            note: Conducir con una licencia de otra clase es una infracción grave.
        explanation: Presentar certificados falsos para obtener la licencia es uno de los delitos de la Ley de Tránsito.
