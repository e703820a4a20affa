id: t2-cinturon
title: Cinturón de seguridad
pages:
  - key: todos-con-cinturon
    title: Una persona, un cinturón
    body: |
      En un choque, el auto se detiene de golpe y tu cuerpo sigue a la velocidad que traía. El cinturón lo frena antes de que lo haga el parabrisas. De paso, te mantiene bien sentado, con más control y menos cansancio.

      Todas las personas a bordo deben ir sujetas, y **cada una con su propio cinturón**. Nunca se comparte, ni siquiera entre dos personas delgadas o con un niño en brazos.

      ### Atrás también

      Quien viaja suelto en el asiento trasero no se arriesga solo. En un choque sale lanzado hacia adelante y puede **herir o matar a quienes van en los asientos delanteros**, aunque ellos lleven cinturón. El respaldo no lo contiene.

      En los asientos traseros, usarlo es obligatorio si el vehículo tiene **año de fabricación 2002 o posterior**, tanto en la ciudad como en carretera. En uno más antiguo no se exige, pero si los tiene, úsalos igual.

      > Después de un siniestro, revisa los cinturones. Si alguno quedó dañado, cámbialo por uno nuevo.
  - key: como-ponerselo
    title: Siempre sobre hueso
    body: |
      Un cinturón mal puesto protege menos y hasta puede lesionarte. La idea es que sus dos bandas se apoyen en **huesos fuertes**, no en partes blandas.

      ![Una persona con la banda diagonal sobre la clavícula y el centro del pecho, y la banda inferior sobre las caderas](c2-cinturon-correcto)

      La **banda torácica**, la diagonal, pasa sobre la **clavícula**, a medio camino entre el cuello y el hombro, y baja por el **centro del pecho**.

      - Sobre el cuello o sobre un pecho, puede causar lesiones graves.
      - Sobre el hombro, puede resbalar hacia afuera y dejarte casi sin sujeción.

      La **banda abdominal**, a pesar de su nombre, no va en el abdomen. Va más abajo, sobre los **huesos de la cadera**. Puesta sobre el vientre, puede provocar **lesiones internas** graves.

      ### Durante el embarazo

      El cinturón se usa igual, con sus dos bandas y con la inferior **por debajo del vientre**. El riesgo para el bebé es mayor sin cinturón, por ejemplo por un golpe contra el volante.
  - key: submarino
    title: El efecto submarino
    body: |
      Abrochar no es el último paso. Después del clic, **tira el cinturón un poco hacia arriba** para que quede ceñido, y comprueba que no esté torcido ni enganchado y que el cierre esté firme.

      Si queda **holgura**, en un choque tu cuerpo recorre más distancia antes de que la cinta lo sujete, y puede llegar al volante o al parabrisas. Una banda torcida, por su parte, pierde eficacia y puede lastimarte.

      Hay otro riesgo: que en un choque o una frenada brusca te **deslices por debajo de la banda abdominal**. Se llama **efecto submarino**.

      ![Con el respaldo derecho, el cinturón sujeta la cadera; con el respaldo muy reclinado, el cuerpo se desliza por debajo](c2-efecto-submarino)

      Para evitarlo:

      - **No reclines demasiado el respaldo.** No se conduce medio acostado.
      - **No pongas cojines, toallas ni fundas** que te hagan resbalar, ni en el asiento ni en la espalda.
      - **Sácate la parka gruesa.** La ropa voluminosa impide que el cinturón se ajuste.
      - Lleva la banda inferior **tensa y sobre las caderas**.
  - key: excusas-ciudad
    title: «Si voy aquí cerca, no más»
    body: |
      La excusa más común para no abrocharse es que el viaje es corto y lento. Pero es justo ahí donde más se necesita: cerca del **80 % de los siniestros con víctimas** ocurre en **zonas urbanas**, y la mayoría, **a pocos kilómetros de la casa**.

      La velocidad de ciudad tampoco es inofensiva. Un choque frontal a **30 o 40 km/h** puede ser mortal si tu cabeza da contra el volante o el parabrisas. Para hacerte una idea, compáralo con caer de un edificio:

      | Chocar sin cinturón a | Es como caer del |
      | --- | --- |
      | 50 km/h | Piso 4 |
      | 70 km/h | Piso 7 |
      | 90 km/h | Piso 11 |

      Nadie intentaría amortiguar con los brazos una caída desde el cuarto piso. Tampoco podrás afirmarte del volante.

      Que nunca hayas chocado no garantiza nada, porque nadie sale de su casa esperando un siniestro. Abróchate en todos los viajes. Si al principio te incomoda, con la costumbre lo incómodo será andar sin él.
  - key: excusas-atrapado
    title: «¿Y si quedo atrapado?»
    body: |
      Todos han oído de alguien que «se salvó porque salió volando». El estudio de miles de siniestros dice otra cosa.

      **Sobrevivir no es cuestión de suerte.** Quien no usa cinturón tiene el **doble de probabilidad de morir** en un siniestro.

      **Salir despedido es mucho peor que quedar adentro.** La probabilidad de morir aumenta en un 300 %, y la de sufrir una **lesión en la médula**, en un 1.300 %. El lugar más seguro es tu asiento, dentro de la carrocería.

      **Quedar atrapado por el cinturón es rarísimo.** Llevarlo puesto resulta perjudicial en apenas **uno de cada millón** de siniestros. En la gran mayoría, salva la vida o evita lesiones graves.

      **Un auto moderno no lo vuelve innecesario.** Ningún sistema de seguridad reemplaza al cinturón. Todos están diseñados para trabajar junto con él, y el airbag incluso puede herirte si no lo llevas.
concepts:
  - id: c2-cinturon-pasajeros
    title: Cinturón de los pasajeros
    rule: Cada ocupante usa su propio cinturón. Atrás es obligatorio en vehículos de 2002 o posteriores, y quien va suelto ahí pone en peligro a los de adelante.
    source: pp. 26, 28-29
    page: todos-con-cinturon
    doublePoint: true
    questions:
      - variation: 1
        text: ¿Desde qué año de fabricación del vehículo es obligatorio usar cinturón en los asientos traseros?
        answer: Desde 2002
        wrong:
          - text: Desde 2008
            note: La obligación alcanza también a los fabricados entre 2002 y 2007.
          - text: Desde 2012
            note: Rige para vehículos hasta diez años más antiguos que esos.
        explanation: En los vehículos con año de fabricación 2002 o posterior, quienes van atrás deben usar cinturón.
      - variation: 2
        situation: true
        text: Un amigo se sienta detrás de ti y no se abrocha. Dice que el riesgo es suyo. Tú llevas cinturón. En un choque frontal, ¿a qué te expone?
        answer: A un golpe mortal, recibido por la espalda
        wrong:
          - text: A un golpe leve, amortiguado por el respaldo
            note: El respaldo no contiene a un adulto lanzado hacia adelante.
          - text: A un golpe grave, solo si falla mi airbag
            note: El airbag frontal no te protege de un golpe que llega por la espalda.
        explanation: Quien va suelto atrás sale disparado contra los asientos delanteros y puede causar lesiones mortales a sus ocupantes.
      - variation: 3
        situation: true
        text: Tu auto es de 2005 y llevas atrás a dos amigas adultas, por unas cuadras dentro de la ciudad. ¿Es obligatorio que cada una use un cinturón?
        answer: Sí, por el año de fabricación del vehículo
        wrong:
          - text: Sí, igual que en un vehículo de cualquier año
            note: Conviene usarlo siempre, pero atrás se exige en los fabricados en 2002 o después.
          - text: No, en un vehículo de ese año es opcional
            note: La obligación parte con los fabricados en 2002, y rige también en viajes cortos.
        explanation: Desde el año de fabricación 2002, quienes van atrás deben abrocharse. Cada cinturón sirve para una sola persona.
  - id: c2-banda-toracica
    title: Banda torácica
    rule: La banda diagonal pasa sobre la clavícula, entre el cuello y el hombro, y baja por el centro del pecho.
    source: p. 27
    page: como-ponerselo
    doublePoint: true
    questions:
      - variation: 1
        text: ¿Quién lleva bien puesta la banda diagonal del cinturón?
        picture: c2-tres-cinturones
        alt: La banda pasa por el borde del hombro de la persona A, pegada al cuello de la B y entre el cuello y el hombro de la C
        answer: La persona C
        wrong:
          - text: La persona A
            note: Sobre el hombro, la banda puede resbalar hacia afuera en un choque.
          - text: La persona B
            note: Sobre el cuello, la banda puede causar lesiones graves.
        explanation: La banda debe apoyarse en la clavícula, a medio camino entre el cuello y el hombro.
      - variation: 2
        situation: true
        text: Como el cinturón le roza el cuello, Daniela corre la banda diagonal hasta la punta del hombro. ¿Qué arriesga en un choque?
        answer: Que la banda resbale y casi no la sujete
        wrong:
          - text: Que la banda le lesione la garganta
            note: Ese es el riesgo de llevarla sobre el cuello.
          - text: Que la banda la apriete demasiado
            note: Ocurre lo contrario, porque en el hombro no tiene dónde afirmarse.
        explanation: Desde el hombro, la banda se desliza hacia afuera y su eficacia queda al mínimo. Su lugar es la clavícula.
      - variation: 3
        situation: true
        text: Una pasajera ya tiene la banda diagonal sobre la clavícula y te pregunta por dónde debe bajar hacia la hebilla. ¿Qué le dices?
        answer: Por el centro del pecho
        wrong:
          - text: Por encima de un pecho
            note: Sobre un pecho, la banda puede provocar lesiones graves.
          - text: Por el lado de la axila
            note: Por el costado deja el torso sin sujeción.
        explanation: En el centro del pecho la banda se apoya en hueso y sujeta todo el torso.
  - id: c2-banda-abdominal
    title: Banda abdominal
    rule: La banda inferior va sobre los huesos de la cadera, siempre bajo el abdomen, también durante el embarazo.
    source: pp. 27, 29
    page: como-ponerselo
    doublePoint: true
    questions:
      - variation: 1
        situation: true
        text: Tu hermano se abrochó así para manejar. ¿Qué debe corregir?
        picture: c2-cinturon-pasajero
        alt: Una persona con la banda diagonal entre el cuello y el hombro, y la banda inferior a la altura del ombligo
        answer: Bajar la banda inferior hasta las caderas
        wrong:
          - text: Correr la banda diagonal hacia el hombro
            note: La diagonal está bien donde va, sobre la clavícula.
          - text: Nada, porque ambas bandas van en su lugar
            note: La banda inferior está sobre el abdomen, que es una zona blanda.
        explanation: Aunque se llame abdominal, esa banda va debajo del abdomen, apoyada en los huesos de la cadera.
      - variation: 2
        situation: true
        text: Tu hermana tiene siete meses de embarazo y va a viajar contigo. ¿Cómo debe ir?
        answer: Con la banda inferior por debajo del vientre
        wrong:
          - text: Con la banda inferior floja sobre el vientre
            note: Sobre el vientre, y más si va floja, la banda puede causar lesiones graves.
          - text: Con un cojín entre la banda inferior y el vientre
            note: El cojín deja holgura, y la fuerza del choque llega igual al vientre.
          - text: Con la banda diagonal y sin la inferior
            note: El cinturón protege con sus dos bandas, también en el embarazo.
        explanation: El embarazo no cambia la regla. Con la banda sobre las caderas, la fuerza la reciben los huesos y no el vientre.
      - variation: 3
        text: ¿Qué puede pasar en un choque si llevas la banda inferior del cinturón, bien tensa, a la altura del ombligo?
        answer: Que te cause lesiones internas
        wrong:
          - text: Que te cause un latigazo cervical
            note: El latigazo tiene que ver con el apoya cabezas, no con esta banda.
          - text: Que te fracture las caderas
            note: A esa altura no se apoya en las caderas, que son justamente las que resisten la carga.
        explanation: En el abdomen, la banda se hunde contra los órganos. Los huesos de la cadera, en cambio, soportan esa carga.
  - id: c2-cinturon-cenido
    title: Ajuste y estado del cinturón
    rule: Una vez abrochado, estira el cinturón hacia arriba para que quede ceñido, sin holguras ni torceduras. Si un siniestro lo daña, reemplázalo.
    source: pp. 26-27
    page: submarino
    doublePoint: true
    questions:
      - variation: 1
        situation: true
        text: Acabas de abrocharte el cinturón y oíste el clic. ¿Qué haces a continuación?
        answer: Lo ciño con un leve tirón hacia arriba
        wrong:
          - text: Lo aflojo hasta que quepa un puño
            note: Esa holgura es distancia que tu cuerpo recorrerá sin freno.
          - text: Lo dejo tal como quedó
            note: El cinturón tiene que ir ceñido desde antes del choque.
        explanation: Ese tirón elimina la holgura y deja las dos bandas pegadas al cuerpo.
      - variation: 2
        situation: true
        text: Para ir más cómodo, Hernán le pone una pinza al cinturón y lo deja algo suelto. ¿Qué cambia en un choque frontal?
        answer: Su cuerpo avanza más hacia el volante
        wrong:
          - text: Su cuerpo se frena de manera más gradual
            note: La holgura no amortigua, porque el cuerpo viaja libre y después se frena de golpe.
          - text: El cierre recibe un tirón y se abre
            note: El peligro no es que el cierre se abra, sino que la cinta sujete tarde.
        explanation: Con holgura, el cinturón empieza a retener demasiado tarde, y el cuerpo puede alcanzar el volante o el parabrisas.
      - variation: 3
        situation: true
        page: todos-con-cinturon
        text: Tras un choque, notas que tu cinturón quedó algo deshilachado, aunque abrocha y se enrolla bien. ¿Qué haces?
        answer: Lo cambio por uno nuevo
        wrong:
          - text: Lo hago coser y reforzar
            note: Un cinturón dañado no se repara, sino que se reemplaza.
          - text: Lo conservo mientras se trabe al tirarlo
            note: Que se trabe con la mano no prueba que resista otro choque.
        explanation: Un cinturón dañado en un siniestro ya no es seguro, aunque su mecanismo parezca funcionar.
  - id: c2-efecto-submarino
    title: Efecto submarino
    rule: El efecto submarino es deslizarse bajo la banda abdominal. Lo favorecen el respaldo muy reclinado, los cojines, la ropa voluminosa y el cinturón flojo.
    source: p. 28
    page: submarino
    doublePoint: true
    questions:
      - variation: 1
        text: ¿A qué se llama «efecto submarino»?
        answer: A que el cuerpo se deslice por debajo del cinturón
        wrong:
          - text: A que el auto hunda la punta en una frenada brusca
            note: Eso es un síntoma de amortiguadores gastados.
          - text: A que los neumáticos floten sobre una capa de agua
            note: Esa pérdida de contacto es un problema de los neumáticos, con otro nombre.
          - text: A que un auto se meta bajo un camión al chocarlo
            note: El nombre describe lo que le pasa a la persona, no al vehículo.
        explanation: En un choque o una frenada brusca, una persona mal sujeta se «sumerge» bajo la banda abdominal.
      - variation: 2
        situation: true
        text: Una mañana de invierno en Punta Arenas te subes al auto con una parka muy gruesa. ¿Cómo te protege mejor el cinturón?
        answer: Si me saco la parka para abrocharlo
        wrong:
          - text: Si lo tenso bien por encima de la parka
            note: Aunque parezca tenso, el relleno se aplasta en el choque y deja el cinturón flojo.
          - text: Si subo la banda inferior a la cintura
            note: Fuera de las caderas es aún más fácil deslizarse bajo la banda.
        explanation: La ropa voluminosa impide que el cinturón se ajuste al cuerpo, y eso facilita el efecto submarino.
      - variation: 3
        situation: true
        text: Para ir más cómoda, Marta conduce sentada sobre un cojín, con el cinturón bien ceñido. ¿Qué le aconsejas?
        answer: Quitar el cojín y regular el asiento
        wrong:
          - text: Pasar el cojín a la espalda
            note: En la espalda también favorece que el cuerpo resbale bajo el cinturón.
          - text: Cambiar el cojín por una toalla
            note: Una toalla la hace resbalar igual que un cojín.
        explanation: El asiento está diseñado para impedir el efecto submarino. Un cojín o una toalla anulan esa protección.
  - id: c2-cinturon-en-ciudad
    title: Cinturón en viajes cortos
    rule: El cinturón se usa en todo viaje. La mayoría de los siniestros con víctimas ocurre en la ciudad y cerca de casa, y un golpe a 30 o 40 km/h puede matar.
    source: pp. 26, 29
    page: excusas-ciudad
    doublePoint: true
    questions:
      - variation: 1
        text: Chocar a 50 km/h sin cinturón es como caer de un edificio. ¿Desde qué piso?
        answer: Desde el cuarto
        wrong:
          - text: Desde el segundo
            note: El golpe a esa velocidad es bastante más fuerte.
          - text: Desde el séptimo
            note: El séptimo piso corresponde a un choque a 70 km/h.
        explanation: A la velocidad normal de ciudad, el golpe ya es como el de una caída desde un cuarto piso. Nadie puede contenerlo con los brazos.
      - variation: 2
        situation: true
        text: Tu vecino se abrocha nada más que para los viajes largos, «que es donde pasan las cosas». ¿Dónde ocurre en realidad la mayoría de los siniestros con víctimas?
        answer: En calles urbanas, a pocos kilómetros de la casa
        wrong:
          - text: En carreteras, hacia el final de un viaje largo
            note: Cerca de ocho de cada diez siniestros con víctimas son urbanos.
          - text: En ciudades desconocidas, lejos de la casa
            note: La mayoría ocurre en los trayectos habituales, cerca de donde se vive.
        explanation: Los trayectos cortos y conocidos concentran los siniestros con víctimas. Por eso el cinturón se usa en todos los viajes.
      - variation: 3
        situation: true
        text: Camino a la feria vas a 35 km/h, y tu acompañante quiere soltarse el cinturón. ¿Qué es lo peor que podría pasarle en un choque frontal a esa velocidad?
        answer: Morir por un golpe en la cabeza
        wrong:
          - text: Sufrir fracturas sin riesgo vital
            note: El peligro de muerte empieza bastante antes del límite urbano.
          - text: Quedar con un esguince cervical
            note: Puede ser mucho peor, porque sin cinturón la cabeza llega al parabrisas.
        explanation: A 30 o 40 km/h, un golpe de la cabeza contra el parabrisas o el volante puede bastar para causar la muerte.
  - id: c2-salir-eyectado
    title: Mitos sobre el cinturón
    rule: Sin cinturón, la probabilidad de morir se duplica, y salir eyectado es mucho más peligroso que quedar dentro. Casi nunca resulta perjudicial llevarlo.
    source: pp. 28-29
    page: excusas-atrapado
    doublePoint: true
    questions:
      - variation: 1
        text: En un siniestro, ¿qué probabilidad de morir tiene quien va sin cinturón, comparada con la de quien lo usa?
        answer: El doble
        wrong:
          - text: Un 20 % más
            note: La diferencia es mucho mayor, y el 20 % es una cifra sobre el airbag.
          - text: Un 50 % más
            note: Se queda corto, porque el aumento es de un 100 %.
        explanation: El estudio de miles de siniestros muestra que sobrevivir no es cuestión de suerte. El cinturón reduce el riesgo a la mitad.
      - variation: 2
        situation: true
        text: Un colega sostiene que en un volcamiento es mejor salir despedido que quedar dentro del auto. ¿Qué ocurre realmente al salir despedido?
        answer: Sube el riesgo de morir, y aún más el de lesión medular
        wrong:
          - text: Sube el riesgo de lesión medular, pero no el de morir
            note: El riesgo de morir también aumenta, en un 300 %.
          - text: Sube el riesgo de lesión medular, y aún más el de morir
            note: Suben los dos, pero el de lesión medular es el que más aumenta.
        explanation: Fuera del auto nada protege al cuerpo. El riesgo de morir sube un 300 %, y el de una lesión medular, un 1.300 %.
      - variation: 3
        situation: true
        text: Tu tía teme que el cinturón la deje atrapada tras un choque. ¿En cuántos siniestros resulta perjudicial llevarlo puesto?
        answer: En uno de cada millón
        wrong:
          - text: En uno de cada diez mil
            note: Es cien veces menos frecuente que eso.
          - text: En uno de cada mil
            note: Es mil veces menos frecuente que eso.
        explanation: Los casos en que el cinturón juega en contra son rarísimos. En la gran mayoría salva la vida o evita lesiones graves.
