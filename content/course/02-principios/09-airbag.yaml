id: t2-airbag
title: Airbag y apoya cabezas
pages:
  - key: activa-y-pasiva
    title: Seguridad activa y pasiva
    body: |
      Los elementos de seguridad de un auto se ordenan en dos grupos, según el momento en que te ayudan.

      La **seguridad activa** trabaja *antes*: sirve para que el siniestro **no ocurra**. Es todo lo que te permite ver, ser visto, frenar y mantener la trayectoria.

      La **seguridad pasiva** trabaja *durante*: cuando el choque ya es un hecho, **evita o reduce las lesiones**.

      | Activa | Pasiva |
      | --- | --- |
      | Frenos | Cinturón de seguridad |
      | Neumáticos | Airbag |
      | Luces | Apoya cabezas |

      Los nombres engañan. No tienen que ver con que algo se mueva, se «active» o dependa de ti. El airbag se dispara con violencia y el cinturón lo abrochas tú, pero los dos son pasivos, porque ninguno impide el choque. Un neumático no tiene botón alguno y es activo.

      > Para clasificar un elemento, pregúntate: ¿me ayuda a no chocar, o me protege cuando choco?
  - key: airbag
    title: El airbag no trabaja solo
    body: |
      El **airbag** es una bolsa que se infla en milésimas de segundo al producirse un impacto. Los hay frontales, laterales, de cabeza y traseros; al comprar un auto, averigua cuáles trae y cómo funcionan. Te protege de tres maneras:

      - Frena con suavidad el movimiento del cuerpo, sobre todo de la cabeza.
      - Evita que golpees el volante, el tablero o los vidrios.
      - Cubre tu cara y tus ojos de los fragmentos de vidrio.

      Pero **sin cinturón no es eficaz**. La bolsa sale hasta a **300 km/h**, y si nada te retiene, llegas a ella cuando todavía se está inflando: en vez de un cojín, recibes un golpe que puede lesionarte gravemente.

      El airbag frontal necesita tres cosas de ti: el **cinturón puesto**, las **manos bien ubicadas** en el volante y el **apoya cabezas regulado** a la altura de las orejas. Junto con el cinturón, puede reducir en un 20 % la probabilidad de lesiones mortales.

      ![Testigo rojo con una persona sentada frente a un círculo](c2-testigo-airbag)

      Si este testigo queda encendido, el sistema de airbag tiene una **falla**. Hazlo revisar cuanto antes.
  - key: airbag-y-sillas
    title: Airbag y sillas infantiles
    body: |
      El airbag del acompañante está pensado para una persona adulta, sentada lejos del tablero y con cinturón. Una silla infantil queda justo en el espacio donde la bolsa se despliega, y recibe el golpe con toda su fuerza.

      Un **Sistema de Retención Infantil** no se instala en el asiento delantero. Si el vehículo tiene asientos traseros, la silla va ahí, aunque el airbag se pueda apagar y aunque el viaje sea corto.

      Hay una sola excepción, y exige **dos condiciones a la vez**:

      1. Que el vehículo sea de **cabina simple**, como las camionetas de una sola fila de asientos.
      2. Que el **airbag** de ese asiento se haya **desactivado antes**.

      Correr el asiento hacia atrás, cambiar la orientación de la silla o manejar despacio no reemplaza ninguna de las dos.

      > Una camioneta de doble cabina tiene asientos traseros, así que no entra en la excepción.
  - key: latigazo
    title: El efecto latigazo
    body: |
      Estás detenido en un semáforo y te chocan **por atrás**. El auto salta hacia adelante y el asiento empuja tu tronco con él. Tu cabeza, si no tiene apoyo, se queda rezagada: el cuello se dobla primero en forma de «S» y después se va con violencia **hacia atrás**. Ese es el **efecto latigazo**.

      Su consecuencia típica es el **esguince cervical**, una lesión de los músculos, ligamentos o articulaciones del cuello, mucho más frecuente de lo que se cree. Produce:

      - Dolor muscular y de cabeza.
      - Menos movilidad en el cuello.
      - Vértigo o mareos.

      Las molestias a menudo duran **meses**. Y si se dañan las vértebras, puede quedar una **discapacidad irreversible**, como una tetraplejia.

      Lo que previene el latigazo es el **apoya cabezas**, que hace que la cabeza avance junto con el tronco. No es una almohada para descansar: es un elemento de seguridad, y protege únicamente si está bien regulado.
  - key: apoya-cabezas
    title: Regula tu apoya cabezas
    body: |
      El apoya cabezas va detrás de la **cabeza**, no del cuello. Regularlo toma unos segundos y se reduce a dos medidas.

      ![De perfil, el borde superior del apoya cabezas queda entre los ojos y la parte más alta de la cabeza, a 4 centímetros o menos de ella](c2-apoya-cabezas-correcto)

      **Altura.** Su borde superior debe quedar **entre la altura de tus ojos y la parte más alta de tu cabeza**. Dejarlo abajo, encajado en la nuca, puede parecer cómodo, pero le quita casi toda su eficacia: la cabeza se dobla por encima de él.

      **Distancia.** La separación con tu cabeza debe ser la menor posible, y **nunca de más de 4 cm**. Mientras más espacio quede, más recorre la cabeza antes de encontrar apoyo.

      No existe una posición que sirva para todo el mundo. Se ajusta **para cada persona**, tanto en los asientos delanteros como en los **traseros**. Si compartes el auto, revísalo cada vez, igual que los espejos.
concepts:
  - id: c2-activa-pasiva
    title: Seguridad activa y pasiva
    rule: La seguridad activa previene el siniestro, como los frenos, neumáticos y luces. La pasiva reduce sus consecuencias, como el cinturón y el airbag.
    source: p. 26
    page: activa-y-pasiva
    questions:
      - variation: 1
        text: ¿Cuál de estos es un elemento de seguridad activa?
        answer: Los neumáticos
        wrong:
          - text: Los airbags
            note: Aunque se activan solos, actúan cuando el choque ya ocurrió.
          - text: Los cinturones
            note: Los abrochas tú, pero no evitan el choque.
          - text: Los apoya cabezas
            note: Reducen las lesiones del cuello, así que son seguridad pasiva.
        explanation: La seguridad activa ayuda a no chocar, y de los neumáticos depende que el auto frene y doble.
      - variation: 2
        situation: true
        text: Un vendedor te dice que cierto modelo destaca por su «seguridad pasiva». ¿Qué te está prometiendo?
        answer: Que sufriré menos daño si llego a chocar
        wrong:
          - text: Que será más difícil que llegue a chocar
            note: Prevenir el choque es tarea de la seguridad activa.
          - text: Que el auto corregirá mis errores por su cuenta
            note: Pasiva no significa automática, y lo que evita siniestros es seguridad activa.
        explanation: Los elementos pasivos no impiden el siniestro. Evitan o reducen sus consecuencias.
      - variation: 3
        situation: true
        text: En el taller te cambian las pastillas de freno, una ampolleta y un cinturón. ¿Cuáles de esos arreglos son de seguridad activa?
        answer: Las pastillas y la ampolleta
        wrong:
          - text: Las pastillas y el cinturón
            note: El cinturón protege durante el choque, por lo que es pasivo.
          - text: La ampolleta y el cinturón
            note: Faltan los frenos, y el cinturón es seguridad pasiva.
        explanation: Frenar bien, ver y ser visto sirven para prevenir un siniestro. El cinturón sirve cuando ya no se pudo evitar.
  - id: c2-airbag
    title: Airbag
    rule: El airbag complementa al cinturón, y sin él puede causar lesiones graves. Si su testigo queda encendido, hay una falla que revisar pronto.
    source: pp. 29-30
    page: airbag
    questions:
      - variation: 1
        situation: true
        text: Tomás maneja sin cinturón porque su auto tiene seis airbags. En un choque frontal, ¿qué puede esperar del airbag del volante?
        answer: Que lo golpee mientras todavía se está inflando
        wrong:
          - text: Que lo proteja bien a velocidad de ciudad
            note: Sin cinturón el airbag no es eficaz, tampoco en la ciudad.
          - text: Que le proteja solo la cabeza y no el pecho
            note: Sin cinturón, la bolsa puede lesionar justamente la cabeza.
        explanation: La bolsa sale hasta a 300 km/h. El cinturón retiene el cuerpo el instante necesario para que termine de inflarse.
      - variation: 2
        situation: true
        text: Llevas diez minutos conduciendo y este testigo sigue encendido. ¿Qué significa?
        picture: c2-testigo-airbag
        alt: Testigo rojo con una persona sentada de perfil y un círculo grande frente a ella
        answer: Que el airbag tiene una falla
        wrong:
          - text: Que el airbag está listo para actuar
            note: Cuando el sistema está bien, el testigo va apagado.
          - text: Que alguien va sin cinturón
            note: El círculo frente a la persona representa la bolsa del airbag.
        explanation: El testigo del airbag se enciende cuando el sistema presenta una falla. Hay que revisarlo a la brevedad.
      - variation: 3
        text: Además del cinturón y de las manos bien puestas en el volante, ¿qué necesita el airbag frontal para ser eficaz?
        answer: El apoya cabezas regulado a la altura de las orejas
        wrong:
          - text: El asiento adelantado hasta quedar cerca de la bolsa
            note: Tan cerca, la bolsa te alcanzaría antes de terminar de inflarse.
          - text: El respaldo bien reclinado hacia atrás
            note: Esa postura favorece que te deslices bajo el cinturón.
        explanation: El airbag está diseñado para alguien bien sentado. Cinturón, manos y apoya cabezas te mantienen en esa posición.
  - id: c2-airbag-silla-infantil
    title: Silla infantil y airbag
    rule: Una silla infantil no va en el asiento delantero, salvo en un vehículo de cabina simple y con el airbag desactivado antes.
    source: p. 30
    page: airbag-y-sillas
    doublePoint: true
    questions:
      - variation: 1
        situation: true
        text: En el campo debes llevar a tu hija de dos años, en su silla, en una camioneta de una sola fila de asientos con airbag de acompañante. ¿Qué es indispensable?
        answer: Desactivar ese airbag antes de partir
        wrong:
          - text: Correr el asiento lo más atrás posible
            note: Aun con el asiento atrás, la bolsa puede golpear la silla.
          - text: Comprobar que ese airbag funcione
            note: Para una niña en su silla, el airbag es un peligro y no una protección.
        explanation: En una cabina simple la silla puede ir adelante, con la condición de que el airbag esté desactivado.
      - variation: 2
        situation: true
        text: Para tener a su bebé a la vista, Nicolás desactiva el airbag del acompañante de su sedán e instala ahí la silla, mirando hacia atrás. ¿Es correcto?
        answer: No, en ese auto la silla siempre va en un asiento trasero
        wrong:
          - text: No, adelante la silla debe mirar hacia el parabrisas
            note: El error es el asiento elegido, no la orientación de la silla.
          - text: Sí, sin airbag la silla puede ir en el asiento delantero
            note: Eso basta únicamente en un vehículo de cabina simple.
        explanation: La excepción es para vehículos de cabina simple. Si hay asientos traseros, la silla va en ellos.
      - variation: 3
        text: ¿Por qué un airbag frontal activo es peligroso para un bebé que viaja en su silla frente a él?
        answer: Porque la bolsa golpea la silla con enorme fuerza
        wrong:
          - text: Porque la bolsa queda inflada y no lo deja respirar
            note: El daño lo causa el impacto del despliegue.
          - text: Porque el peso de la silla lo dispara sin un choque
            note: El airbag se dispara por un impacto, no por el peso en el asiento.
        explanation: La bolsa se infla hasta a 300 km/h, y la silla está justo en su camino.
  - id: c2-latigazo
    title: Efecto latigazo
    rule: En un choque por atrás, la cabeza sin apoyo se sacude y el cuello se lesiona. El apoya cabezas previene ese efecto latigazo.
    source: p. 31
    page: latigazo
    questions:
      - variation: 1
        situation: true
        text: Esperas en un semáforo y una camioneta te choca por atrás. ¿Qué elemento es el que protege tu cuello?
        answer: El apoya cabezas
        wrong:
          - text: El airbag frontal
            note: El airbag frontal recibe el cuerpo cuando va hacia adelante, y aquí la cabeza va hacia atrás.
          - text: El cinturón
            note: El cinturón sujeta el tronco, pero no impide que la cabeza se vaya hacia atrás.
        explanation: El asiento empuja tu cuerpo hacia adelante. El apoya cabezas hace que la cabeza lo acompañe, sin doblar el cuello.
      - variation: 2
        text: ¿Qué le pasa al cuerpo durante el «efecto latigazo»?
        answer: El tronco es empujado hacia adelante y la cabeza se va hacia atrás
        wrong:
          - text: El cinturón se tensa de golpe y azota el pecho y la clavícula
            note: El nombre describe el movimiento del cuello, no el de la cinta.
          - text: La cadera resbala hacia adelante y el tronco se hunde en el asiento
            note: Ese es el efecto submarino.
        explanation: En un impacto por atrás, el asiento arrastra el tronco y la cabeza sin apoyo se queda rezagada. El cuello absorbe esa sacudida.
      - variation: 3
        situation: true
        text: Tu primo sacó los apoya cabezas para ver mejor hacia atrás. ¿A qué se expone si lo chocan por detrás en un taco?
        answer: A una lesión cervical que puede durar meses o ser irreversible
        wrong:
          - text: A un dolor de cuello que, a lo más, dura un par de días
            note: Un esguince cervical suele prolongarse meses, y hay lesiones peores.
          - text: A una lesión lumbar que puede durar meses o ser irreversible
            note: La zona lumbar sigue apoyada en el respaldo, y lo que queda sin apoyo es el cuello.
        explanation: Sin apoyo, el latigazo puede causar un esguince cervical e incluso dañar las vértebras del cuello.
  - id: c2-ajuste-apoya-cabezas
    title: Posición del apoya cabezas
    rule: El borde superior del apoya cabezas va entre los ojos y lo más alto de la cabeza, a no más de 4 cm de ella. Se ajusta para cada ocupante.
    source: p. 31
    page: apoya-cabezas
    questions:
      - variation: 1
        text: ¿Quién tiene bien regulado el apoya cabezas?
        picture: c2-tres-apoya-cabezas
        alt: El apoya cabezas de A está cerca y llega más arriba de sus ojos; el de B está encajado en la nuca; el de C llega más arriba de sus ojos y está a un palmo
        answer: La persona A
        wrong:
          - text: La persona B
            note: A la altura del cuello, el apoya cabezas pierde casi toda su eficacia.
          - text: La persona C
            note: La altura está bien, pero la separación supera con mucho los 4 cm.
        explanation: Debe quedar casi tocando la cabeza, con su borde superior entre los ojos y la coronilla.
      - variation: 2
        situation: true
        text: Ya en tu posición de manejo, mides el espacio entre tu cabeza y el apoya cabezas. ¿Cuál es el máximo aceptable?
        answer: 4 cm
        wrong:
          - text: 2 cm
            note: Es una buena separación, pero el máximo es algo mayor.
          - text: 8 cm
            note: Es el doble del máximo, y la cabeza tomaría impulso antes de apoyarse.
          - text: 12 cm
            note: A esa distancia el cuello se dobla antes de encontrar apoyo.
        explanation: La separación debe ser la menor posible y nunca pasar de 4 cm, para que la cabeza encuentre apoyo enseguida.
      - variation: 3
        situation: true
        text: Un pasajero alto se sienta atrás, y el borde superior de su apoya cabezas le queda a la altura de la boca. ¿Qué corresponde?
        answer: Subirlo, al menos, hasta la altura de sus ojos
        wrong:
          - text: Bajarlo hasta que calce en la curva de su cuello
            note: Por debajo de la cabeza, su eficacia se reduce drásticamente.
          - text: Dejarlo así, porque ya le protege la nuca
            note: Con el borde bajo los ojos, la cabeza puede doblarse por encima de él.
        explanation: En cualquier asiento, el borde superior debe quedar entre los ojos y la parte más alta de la cabeza.
