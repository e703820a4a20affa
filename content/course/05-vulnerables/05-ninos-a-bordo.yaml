id: t5-ninos-a-bordo
title: Niñas y niños en el auto
pages:
  - key: la-ley
    title: Atrás y en su silla
    body: |
      Son dos reglas distintas, cada una con su edad.

      ![Una línea de edades: la silla es obligatoria hasta cumplir 9 años y el asiento trasero hasta cumplir 12](c5-edades)

      **Los menores de 12 años viajan atrás**, por altos que sean. La única excepción son los vehículos de **cabina simple**, que no tienen asiento trasero; ahí van en una silla apropiada y con el airbag desactivado.

      **Hasta los 8 años inclusive**, o sea, hasta el día antes de cumplir 9, van en un **Sistema de Retención Infantil (SRI)**: la silla adecuada a su cuerpo. La ley fija también una medida, hasta **135 cm y 33 kg**. Se exige en los vehículos particulares; el transporte público y el escolar están exceptuados.

      Cumplir es obligación de **quien conduce**, aunque el niño no sea suyo y sus padres vayan a bordo. Faltar a cualquiera de las dos reglas es una infracción **gravísima**:

      - Multa de **1,5 a 3 UTM**.
      - Además, **suspensión de la licencia de 5 a 45 días**.

      > En una década murieron en el tránsito chileno casi 500 menores de 12 años. Cerca de la mitad iba dentro de un vehículo.
  - key: cada-viaje
    title: Desde el primer viaje
    body: |
      La silla se usa **desde que la guagua sale de la maternidad** y en **todos los viajes**, también en esas tres cuadras hasta el almacén. No hay brazos capaces de sujetar a un niño en un choque.

      Al principio se instala **a contramarcha**, es decir, mirando hacia atrás. Así, en un choque de frente, el respaldo recibe la cabeza y la espalda juntas.

      ![Una silla infantil instalada mirando hacia atrás, en sentido opuesto al avance del auto](c5-contramarcha)

      Se recomienda mantenerla así **el mayor tiempo posible**: hasta llegar al límite de peso o de altura que indique el fabricante, y **como mínimo hasta los 2 años**. Ese cumpleaños es un piso, no la fecha para darla vuelta.

      Tres hábitos completan un viaje seguro:

      - Activa el **seguro de niños**, que impide abrir las puertas **desde adentro**.
      - Ayúdalos a ir tranquilos: los juegos bruscos y las peleas agotan a quien maneja.
      - Usa bien tu cinturón. Ellos copian lo que ven.
  - key: elegir-e-instalar
    title: Elegir e instalar la silla
    body: |
      La mejor silla no es la más cara, sino la que calza:

      - **Con el niño:** su peso, su altura y su nivel de desarrollo.
      - **Con tu auto:** su espacio y sus anclajes. Revisa el manual.
      - **Con los demás pasajeros:** no debe estorbar otros cinturones ni otras sillas.
      - **Contigo:** tienes que poder instalarla bien y con facilidad.

      Además debe cumplir normas internacionales y estar **acreditada en Chile**. Lo prueba una **etiqueta amarilla con letras negras** pegada a la silla, con un código del **3CV**, el centro de certificación del Ministerio de Transportes.

      ![Una silla infantil con una etiqueta amarilla que lleva el código 3CV](c5-etiqueta)

      Hay tres maneras de fijarla: los anclajes **ISOFIX**, los anclajes **LATCH** o el **cinturón** del auto. Bien usadas, **las tres son seguras por sí solas**. No hace falta combinar dos, salvo que lo indique el fabricante de la silla.

      Sigue su manual y revisa las dos uniones: **la silla firme al asiento, y el niño sujeto a la silla** con el arnés o el cinturón.

      > Una silla mal instalada no protege como debe, y te hace creer que sí.
  - key: cinturon
    title: ¿Ya le sirve el cinturón?
    body: |
      Cumplir 9 años no hace crecer a nadie. El cinturón está diseñado para un cuerpo adulto, así que antes de guardar la silla haz una prueba. Sienta al niño atrás, abróchalo y revisa cuatro cosas:

      1. La **espalda** queda apoyada entera en el respaldo.
      2. La banda superior cruza por la **mitad del hombro y del pecho**, sin tocar el cuello ni caerse por el brazo.
      3. La banda inferior va ajustada sobre la **parte alta de los muslos**, no sobre el abdomen.
      4. Los **pies** se apoyan completos en el piso.

      ![Un niño sentado, con el cinturón por la mitad del hombro y sobre los muslos, y los pies en el piso](c5-cinturon-bien)

      Si falla **una sola**, todavía necesita un SRI. No lo arregles con un cojín ni pasando la banda bajo el brazo.

      La razón es seria. En un choque, una banda que va sobre el abdomen se hunde en él y puede dañar el **hígado, los intestinos, la vejiga y los riñones**, con riesgo para la vida.
concepts:
  - id: c5-asiento-trasero
    title: En qué asiento viajan
    rule: Los menores de 12 años deben viajar en el asiento trasero, salvo en vehículos de cabina simple.
    source: p. 73
    page: la-ley
    doublePoint: true
    questions:
      - variation: 1
        situation: true
        text: Tu hija insiste en ir de copiloto en el sedán de la familia. ¿Desde qué cumpleaños se lo permite la ley?
        answer: Desde los 12 años
        wrong:
          - text: Desde los 9 años
            note: Esa edad se relaciona con la silla infantil; atrás debe seguir tres años más.
          - text: Desde los 8 años
            note: A los 8 debe ir atrás y, además, en su silla.
        explanation: Los asientos delanteros están prohibidos para menores de 12 años. Es una regla distinta de la que exige la silla.
      - variation: 2
        situation: true
        text: Llevas en tu station wagon a un sobrino de 11 años, que mide 1,55 m y pesa 46 kg. El cinturón le queda perfecto. ¿Cómo debe viajar?
        answer: Atrás, con el cinturón del auto
        wrong:
          - text: Donde prefiera, con cinturón
            note: Su estatura no cambia la regla; hasta cumplir 12 no puede ir adelante.
          - text: Atrás, en una silla infantil
            note: Supera la edad, la talla y el peso de la silla, y el cinturón ya le queda bien.
        explanation: El asiento depende únicamente de la edad. Ya no necesita silla, pero sigue siendo menor de 12 años.
      - variation: 3
        text: ¿En cuál de estos casos puede ir en el asiento delantero una niña de 7 años, en una silla apropiada?
        answer: En una camioneta de cabina simple
        wrong:
          - text: En un auto con el asiento trasero lleno
            note: Que no quede lugar atrás no es una excepción.
          - text: En un auto con el airbag desactivado
            note: Desactivar el airbag no lo autoriza si el vehículo tiene asiento trasero.
        explanation: La única excepción es el vehículo de cabina simple, porque no tiene asientos traseros.
  - id: c5-silla-obligatoria
    title: Cuándo se exige la silla
    rule: En vehículos particulares, el SRI es obligatorio hasta los 8 años inclusive, o hasta 135 cm y 33 kg. El transporte público y el escolar están exceptuados.
    source: p. 73
    page: la-ley
    doublePoint: true
    questions:
      - variation: 1
        situation: true
        text: Tu hijo cumplió 8 años ayer. Mide 126 cm y pesa 26 kg. ¿Sigue obligado a usar un Sistema de Retención Infantil?
        answer: Sí, la obligación incluye todo el año en que tiene 8
        wrong:
          - text: No, desde ayer es solo una recomendación
            note: La ley dice 8 años inclusive, es decir, hasta el día antes de cumplir 9.
          - text: Sí, la obligación dura para todos hasta los 12
            note: Los 12 años son el límite del asiento trasero, no de la silla.
        explanation: Por edad, la silla se exige hasta la víspera de los 9 años. Además, tu hijo está bajo los 135 cm y los 33 kg.
      - variation: 2
        text: Además de la edad, la ley fija una estatura y un peso para el uso de la silla infantil. ¿Cuáles son?
        answer: Hasta 135 cm y 33 kg
        wrong:
          - text: Hasta 120 cm y 25 kg
            note: Un niño algo más grande que eso todavía está dentro de la medida legal.
          - text: Hasta 105 cm y 18 kg
            note: Con ese tamaño suele cambiarse de modelo de silla, pero no se deja de usar.
        explanation: En un cuerpo más chico que esa medida, el cinturón del auto no pasa por donde debe. La silla corrige esa diferencia.
      - variation: 3
        text: Una niña de 5 años hace tres viajes en un día. ¿En cuál exige la ley que vaya en un Sistema de Retención Infantil?
        answer: En el auto de una vecina, por seis cuadras
        wrong:
          - text: En el furgón escolar, camino al colegio
            note: El transporte escolar está exceptuado de esta obligación.
          - text: En un taxi colectivo, por una autopista urbana
            note: El transporte público está exceptuado, vaya por donde vaya.
        explanation: La obligación rige en los vehículos particulares, sin importar de quién sean ni lo corto del trayecto.
  - id: c5-sancion-ninos
    title: La sanción por llevarlos mal
    rule: Llevar a un niño sin su SRI, o adelante antes de los 12, es falta gravísima de quien conduce, con multa de 1,5 a 3 UTM y suspensión de 5 a 45 días.
    source: p. 73
    page: la-ley
    doublePoint: true
    questions:
      - variation: 1
        text: Un conductor lleva a su hijo de 10 años de copiloto en un sedán, con el cinturón puesto. ¿Qué tipo de falta comete?
        answer: Gravísima
        wrong:
          - text: Grave
            note: Está un escalón más arriba, igual que llevar a un niño sin su silla.
          - text: Menos grave
            note: Que lleve el cinturón no rebaja la falta.
        explanation: Las dos reglas sobre niños a bordo, la del asiento trasero y la de la silla, se sancionan como faltas gravísimas.
      - variation: 2
        situation: true
        text: En un control te sorprenden por primera vez con una niña de 4 años sin silla. ¿A qué te expones, además de la multa?
        answer: A una suspensión de licencia de 5 a 45 días
        wrong:
          - text: A un curso obligatorio de educación vial
            note: La sanción que acompaña a la multa es la suspensión de la licencia.
          - text: A nada más, mientras no reincidas
            note: La suspensión se aplica desde la primera vez.
        explanation: Es una falta gravísima. Se castiga con 1,5 a 3 UTM y, además, con un período sin poder conducir.
      - variation: 3
        situation: true
        text: Manejas el auto de tu suegro y llevas a una amiga con su hijo de 3 años. ¿Quién tiene la obligación legal de que el niño vaya en su silla?
        answer: Tú, por ir al volante
        wrong:
          - text: Tu amiga, por ser la madre
            note: Aunque vaya a bordo, la ley le impone este deber a quien conduce.
          - text: Tu suegro, por ser el dueño
            note: El deber es de quien transporta al niño, sea o no su auto.
        explanation: La ley obliga a la persona que conduce. Si no hay silla, te corresponde a ti no hacer el viaje.
  - id: c5-cada-viaje
    title: Cada viaje con niños
    rule: El SRI se usa desde el primer viaje del recién nacido y en todo trayecto, con el seguro de niños activado en las puertas.
    source: pp. 73-74
    page: cada-viaje
    doublePoint: true
    questions:
      - variation: 1
        situation: true
        text: Vas a buscar a tu pareja y a tu guagua recién nacida a la maternidad. ¿Cómo debe hacer la guagua ese primer viaje?
        answer: Atrás, en una silla infantil, con el arnés puesto
        wrong:
          - text: Atrás, acostada en su moisés, sujeto con el cinturón
            note: Un moisés de dormir no es un sistema de retención, aunque vaya amarrado.
          - text: Atrás, en un portabebés, sobre un adulto con cinturón
            note: En un choque el portabebés no la retiene, y el adulto puede aplastarla.
        explanation: La silla se usa desde el nacimiento, y hay modelos para recién nacidos. El trayecto de la maternidad a la casa también cuenta.
      - variation: 2
        situation: true
        text: Tu hija de 3 años llora en su silla y faltan cuatro cuadras de calles tranquilas. La abuela, que va atrás, quiere calmarla. ¿Qué le pides?
        answer: Que la deje tal como va hasta llegar
        wrong:
          - text: Que le afloje un poco el arnés de la silla
            note: Con el arnés flojo, la silla deja de sujetarla bien en un choque.
          - text: Que la siente a su lado y le abroche el cinturón
            note: A los 3 años el cinturón del auto no le sirve, y la silla es obligatoria.
        explanation: La silla se usa en todo tipo de viaje y hasta el final. Si hay que calmarla, primero detén el auto en un lugar seguro.
      - variation: 3
        situation: true
        text: Ya abrochaste a tu sobrino en su silla y activas el «seguro de niños» de su puerta. ¿Qué consigues con eso?
        answer: Que no se pueda abrir desde adentro
        wrong:
          - text: Que no se pueda abrir desde afuera
            note: Desde afuera sigue abriendo, para que un adulto pueda bajarlo.
          - text: Que se destrabe sola en un choque
            note: No actúa en los choques; evita que el niño abra la puerta.
        explanation: Con el seguro puesto, el niño no puede abrir en marcha ni bajarse solo hacia la calzada.
  - id: c5-contramarcha
    title: Hacia dónde mira la silla
    rule: Se recomienda llevar la silla a contramarcha el mayor tiempo posible, hasta el límite del fabricante y como mínimo hasta los 2 años.
    source: pp. 74-75
    page: cada-viaje
    doublePoint: true
    questions:
      - variation: 1
        text: ¿Hasta qué edad, como mínimo, se recomienda que un niño viaje en esta posición?
        picture: c5-contramarcha
        alt: Una silla infantil que mira hacia atrás, en sentido opuesto al avance del auto
        answer: Hasta los 2 años
        wrong:
          - text: Hasta cumplir 1 año
            note: Es una creencia común, pero el mínimo recomendado es el doble.
          - text: Hasta los 6 meses
            note: Que ya se siente solo no significa que su cuello resista un choque.
        explanation: A contramarcha, el respaldo sostiene juntas la cabeza y la espalda. Dos años es el mínimo, y más tiempo es mejor.
      - variation: 2
        situation: true
        text: Tu hijo cumplió 2 años y pesa 13 kg. Su silla admite ir mirando hacia atrás hasta los 18 kg, y le sobra altura. ¿Qué conviene hacer?
        answer: Dejarla hacia atrás hasta que alcance el límite
        wrong:
          - text: Girarla hacia adelante desde ahora
            note: Los 2 años son un mínimo, no la fecha para girarla.
          - text: Girarla solo en los viajes dentro de la ciudad
            note: En la ciudad también hay choques, y a contramarcha va mejor protegido.
        explanation: La recomendación es viajar mirando hacia atrás todo el tiempo que la silla lo permita, según su peso y su altura.
      - variation: 3
        situation: true
        text: Tu hija de 3 años todavía viaja a contramarcha. ¿Qué te indica que llegó el momento de cambiarla de posición?
        answer: Que llegó al peso o a la altura que fija el fabricante
        wrong:
          - text: Que sus pies ya tocan el respaldo del asiento
            note: Llevar las piernas dobladas no es el criterio; mandan los límites de la silla.
          - text: Que ya pasó la edad máxima que fija la ley
            note: No hay una edad máxima para viajar mirando hacia atrás.
        explanation: Cada silla protege a contramarcha hasta cierto peso y cierta altura. Mientras no los alcance, conviene que siga así.
  - id: c5-elegir-silla
    title: Elegir una silla
    rule: Elige el SRI por el peso, la altura y el desarrollo del niño, que calce en tu auto sin estorbar a otros y que lleve la etiqueta amarilla de acreditación.
    source: pp. 74-75
    page: elegir-e-instalar
    doublePoint: true
    questions:
      - variation: 1
        situation: true
        text: Estás comparando sillas infantiles en una tienda. ¿Cómo reconoces una que está acreditada en Chile?
        answer: Por una etiqueta amarilla con un código del 3CV
        wrong:
          - text: Por una etiqueta naranja con la norma europea
            note: Cumplir una norma internacional no basta; además debe estar acreditada en Chile.
          - text: Por un sello verde con el logo del Sernac
            note: La acreditación la da el 3CV, del Ministerio de Transportes.
        explanation: La etiqueta amarilla con letras negras va pegada a la silla y lleva su código de acreditación.
      - variation: 2
        situation: true
        text: Quieres regalarle una silla de auto a tu ahijado. ¿Qué necesitas saber de él para elegir el modelo?
        answer: Su peso, su altura y su desarrollo
        wrong:
          - text: Su edad exacta, en años y meses
            note: Dos niños de la misma edad pueden necesitar sillas distintas.
          - text: Si viajará en ciudad o en carretera
            note: La misma silla debe protegerlo en todo tipo de viaje.
        explanation: La silla tiene que calzar con el cuerpo del niño y con su etapa de desarrollo, y eso no se deduce de su cumpleaños.
      - variation: 3
        situation: true
        text: Pruebas una silla acreditada y queda firme, pero tapa la hebilla del cinturón de tu hija de 10 años, que ocupa el único otro puesto trasero. ¿Qué haces?
        answer: Descartas esa silla y pruebas otra
        wrong:
          - text: Pasas a tu hija adelante y le ajustas el cinturón
            note: Hasta cumplir 12 años debe viajar atrás.
          - text: Aflojas un poco el anclaje hasta liberar la hebilla
            note: Una silla floja deja de proteger.
        explanation: Al elegir una silla cuenta todo el grupo que viaja. No debe interferir con el cinturón ni con la silla de nadie más.
  - id: c5-instalar-silla
    title: Instalar la silla
    rule: ISOFIX, LATCH o el cinturón son seguros por sí solos si sigues el manual. La silla debe quedar firme al asiento y el niño, sujeto a ella.
    source: pp. 74-75
    page: elegir-e-instalar
    doublePoint: true
    questions:
      - variation: 1
        situation: true
        text: Dejaste la silla bien fijada con ISOFIX. Tu cuñado propone pasarle además el cinturón del auto, «por si acaso». ¿Hace falta?
        answer: No, salvo que lo indique el fabricante de la silla
        wrong:
          - text: Sí, dos fijaciones dan más seguridad que una
            note: Un sistema bien instalado ya es seguro; sumar otro por tu cuenta no se requiere.
          - text: Sí, cuando el viaje sea por carretera
            note: La forma de instalarla no cambia con el tipo de viaje.
        explanation: Cada sistema de anclaje es seguro por sí mismo. Se combinan únicamente cuando el manual de la silla lo pide.
      - variation: 2
        situation: true
        text: Tu auto es antiguo y no tiene anclajes ISOFIX ni LATCH. ¿Cómo llevas segura a tu hija de 3 años?
        answer: En una silla hecha para fijarse con el cinturón
        wrong:
          - text: En una silla ISOFIX, con anclajes soldados en un taller
            note: No hay que modificar el auto; se elige una silla compatible con él.
          - text: En otro auto, porque sin anclajes no queda firme
            note: Una silla bien instalada con el cinturón también es segura.
        explanation: El cinturón es uno de los tres sistemas válidos para fijar una silla. Lo decisivo es instalarla como dice su manual.
      - variation: 3
        text: Un niño va con el arnés bien ajustado en una silla acreditada, pero la silla se desliza sobre el asiento. ¿Qué corresponde hacer?
        answer: Soltar la silla y volver a fijarla según su manual
        wrong:
          - text: Reforzar la silla con un segundo sistema de anclaje
            note: Otro sistema no corrige una mala instalación; uno solo, bien puesto, basta.
          - text: Apretarle más el arnés al niño
            note: El arnés une al niño con la silla, y la silla suelta se va con él.
        explanation: La silla debe quedar firme al asiento, instalada como dice su manual. Mal puesta, da una falsa sensación de seguridad.
  - id: c5-paso-al-cinturon
    title: De la silla al cinturón
    rule: El cinturón sirve si cruza por la mitad del hombro y sobre los muslos, con la espalda y los pies bien apoyados. Si no, el niño aún necesita un SRI.
    source: p. 74
    page: cinturon
    doublePoint: true
    questions:
      - variation: 1
        text: Fíjate por dónde pasan las dos bandas. ¿A cuál de estos niños le queda bien el cinturón?
        picture: c5-tres-cinturones
        alt: Al niño 1 las bandas le pasan por el hombro y el abdomen; al 2, por el cuello y los muslos; al 3, por el hombro y los muslos
        answer: Al niño 3
        wrong:
          - text: Al niño 1
            note: La banda inferior le cruza el abdomen, donde puede dañar órganos.
          - text: Al niño 2
            note: La banda superior le toca el cuello en vez de apoyarse en el hombro.
        explanation: El cinturón debe apoyarse en partes firmes del cuerpo, que son la mitad del hombro, el pecho y la parte alta de los muslos.
      - variation: 2
        situation: true
        text: Tu hija ya cumplió 9 años. Al probar el cinturón sin silla, la banda le roza el cuello y los pies le cuelgan. ¿Qué haces?
        answer: Sigues llevándola en silla
        wrong:
          - text: Le pasas la banda bajo el brazo
            note: La banda debe cruzar por la mitad del hombro; bajo el brazo no le sujeta el tronco.
          - text: Le pones a la banda un protector acolchado
            note: Deja de rozarle, pero el cinturón sigue pasando por donde no debe.
        explanation: La edad no basta. Mientras el cinturón no le quede bien puesto, necesita un SRI adecuado a su tamaño.
      - variation: 3
        text: A un niño, la banda inferior del cinturón le queda a la altura del ombligo. ¿Cuál es el principal peligro en un choque?
        answer: Que le dañe el hígado o los intestinos
        wrong:
          - text: Que le fracture la pelvis o las caderas
            note: A esa altura la banda no se apoya en esos huesos; se hunde en el abdomen.
          - text: Que le dañe el corazón o los pulmones
            note: Esos órganos están en el pecho, y esta banda presiona el abdomen.
        explanation: En el abdomen nada frena la banda, que puede lesionar el hígado, los intestinos, la vejiga o los riñones. Debe ir sobre los muslos.
