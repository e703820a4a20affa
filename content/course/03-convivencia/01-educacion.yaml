id: t3-educacion
title: Educación vial y riesgo
pages:
  - key: convivir
    title: Más que saberse las señales
    body: |
      Hoy manejas al trabajo, mañana vas en micro y el domingo sales en bicicleta. En la calle cambias de papel todo el tiempo, y en cada uno dependes del resto.

      Hay buena **convivencia vial** cuando quienes conducen, caminan o viajan como pasajeros **se respetan entre sí**, y el tránsito resulta armonioso y seguro. Por eso, ignorar una luz roja o un paso de cebra hace un doble daño: infringe la ley y rompe esa convivencia, aunque nadie salga herido.

      A convivir se aprende. La **educación vial** es para todas las personas, tengan licencia o no, y se apoya en tres pilares:

      ![Tres pilares, llamados valores, normas y señales, se apoyan en la educación vial y sostienen la seguridad vial](c3-pilares)

      - **Valores:** respeto, solidaridad, tolerancia, comprensión y perdón.
      - **Normas:** las conductas que fija la Ley de Tránsito.
      - **Señales:** saber qué te dice cada una.

      Los tres sostienen la **seguridad vial**, cuya meta es **eliminar por completo los siniestros**. Se avanza por etapas: primero, lograr que sean menos y que sus consecuencias sean más leves.
  - key: percepcion
    title: A mí no me va a pasar
    body: |
      Vas en un asiento cómodo, con música y calefacción. Nada en tu cuerpo te avisa que te mueves a 100 km/h. La **percepción del riesgo** es cuánto peligro sientes, y en la mayoría de quienes conducen queda **muy por debajo del riesgo real**, a veces casi en cero.

      ![Un iceberg: la punta es el riesgo que sientes y la gran parte sumergida es el que no notas](c3-iceberg)

      Cada imprudencia que termina bien agranda el engaño. Adelantas donde no se puede, no pasa nada y la próxima vez te asusta menos. Pero el peligro sigue siendo el mismo. También engañan las ganas de lucirse: quien quiere mostrar su habilidad deja de ver a qué expone al resto.

      Cerca de **9 de cada 10 siniestros con víctimas** nacen de errores de personas que midieron mal el riesgo. Y los mayores peligros al volante son **la imprudencia y la falta de práctica**.

      Con más vehículos cada año, bajar los siniestros es tarea de todos.

      > El primer paso no es una técnica. Es **dejar de creer que los siniestros les pasan a los demás**.
  - key: factores
    title: Cuatro maneras de perder el control
    body: |
      Un **factor de riesgo** es algo que hace más probable un siniestro. Los principales forman cuatro grupos, y cualquiera de ellos, por sí solo, puede hacerte **perder el control del vehículo**.

      | Factor | Por qué importa |
      | --- | --- |
      | Distracciones | Están entre las primeras causas de siniestros |
      | Alcohol y drogas | Reducen tus facultades para conducir |
      | Cansancio, sueño, fármacos o estrés | Te hacen rendir menos, aunque no hayas bebido |
      | Velocidad inadecuada | Aparece en 1 de cada 4 siniestros con víctimas |

      El tercer grupo es el que más se olvida, porque no parece una falta. Nadie se siente imprudente por manejar después de una discusión, de un turno de noche o de un remedio para la alergia.

      ¿Qué se hace con un factor de riesgo? **Eliminarlo**, hasta donde sea posible. Compensarlo no resulta: ir más lento no te quita el sueño, y conocer el camino no te devuelve la atención que pusiste en otra cosa.

      > Antes de partir, repasa los cuatro grupos. Si llevas alguno a bordo, bájalo primero.
concepts:
  - id: c3-convivencia
    title: Qué es convivir en la vía
    rule: La convivencia vial es el respeto mutuo entre quienes conducen, caminan o viajan. Saltarse una norma, además de ser infracción, atenta contra ella.
    source: p. 33
    page: convivir
    questions:
      - variation: 1
        text: ¿Qué define a una buena convivencia vial?
        answer: Que quienes usan la vía se respeten entre sí
        wrong:
          - text: Que cada tipo de usuario circule por separado
            note: Una ciclovía o una vereda ayudan, pero convivir es tratarse bien en el espacio que se comparte.
          - text: Que ninguna infracción quede sin sanción
            note: Fiscalizar ayuda, pero la convivencia depende de cómo se tratan las personas, con o sin control.
        explanation: Cuando conductores, peatones y pasajeros se respetan, el tránsito se vuelve armonioso y seguro.
      - variation: 2
        situation: true
        text: En una misma cuadra ves tres escenas, y en ninguna hay heridos. ¿Cuál atenta contra la convivencia vial?
        answer: Un auto pasa despacio delante de quien cruza un paso de cebra
        wrong:
          - text: Un ciclista va lento y demora a los autos que lo siguen
            note: El ciclista es parte del tránsito, y convivir muchas veces exige esperar.
          - text: Un auto hace esperar a toda su fila para que salga un bus
            note: Ceder el paso es un gesto de solidaridad, aunque demore un poco al resto.
        explanation: Quien no se detiene ante una persona en un paso de cebra falta a la ley y también al respeto que permite compartir la calle. No hace falta un atropello para ninguna de las dos cosas.
      - variation: 3
        situation: true
        text: Hoy dejaste el auto en casa. Caminas hasta el paradero y luego tomas la micro. ¿En qué parte del viaje depende de ti la convivencia vial?
        answer: En todo el viaje, a pie y en la micro
        wrong:
          - text: Mientras caminas, pero no en la micro
            note: Los pasajeros también son usuarios de la vía y deben respetar al resto.
          - text: Solo al cruzar las calles
            note: La convivencia abarca todo el trato entre usuarios, no únicamente el momento de cruzar.
        explanation: La convivencia vial incluye a conductores, peatones y pasajeros. Cambias de papel, pero sigues siendo parte del tránsito.
  - id: c3-educacion-vial
    title: La educación vial
    rule: La educación vial reúne valores, normas y señales, y la necesitan todas las personas, conduzcan o no.
    source: pp. 33-34
    page: convivir
    questions:
      - variation: 1
        text: A este esquema de la educación vial le falta un pilar. ¿Cuál es?
        picture: c3-pilar-que-falta
        alt: Tres pilares sostienen la seguridad vial. Uno dice normas, otro dice señales y otro tiene un signo de pregunta
        answer: Valores
        wrong:
          - text: Destrezas
            note: Dominar el auto es útil, pero la educación vial es también para quienes no conducen.
          - text: Multas
            note: Las multas castigan una falta; no son algo que la persona aprende e incorpora.
        explanation: Normas y señales te dicen qué hacer. Valores como el respeto y la tolerancia te llevan a hacerlo aunque nadie mire.
      - variation: 2
        situation: true
        text: Tu primo sacó puntaje perfecto en normas y señales, y quiere completar su educación vial. ¿Qué le falta aprender?
        answer: A perdonar los errores de los demás
        wrong:
          - text: A dominar el auto en una emergencia
            note: Es una destreza útil, pero la educación vial se compone de valores, normas y señales.
          - text: A reconocer a tiempo una falla mecánica
            note: Eso ayuda a mantener el auto, pero no es uno de los tres pilares.
        explanation: Tu primo domina dos de los tres pilares. El tercero son los valores, entre ellos la tolerancia, la comprensión y el perdón.
      - variation: 3
        situation: true
        text: Tu abuela no maneja ni piensa hacerlo. ¿Qué tan necesaria es para ella la educación vial?
        answer: Indispensable, igual que para quien conduce
        wrong:
          - text: Aconsejable, aunque está hecha para conductores
            note: Es para todas las personas; la Ley de Tránsito también fija conductas para peatones y pasajeros.
          - text: Necesaria en las señales, pero no en el resto
            note: Las señales son un pilar de tres; a pie también se aplican normas y valores.
        explanation: Todas las personas son en algún momento peatones, ciclistas o pasajeras. Para convivir necesitan valores, normas y señales.
  - id: c3-meta-seguridad
    title: La meta de la seguridad vial
    rule: La seguridad vial busca eliminar por completo los siniestros, y parte por reducir su número y sus consecuencias.
    source: p. 33
    page: convivir
    questions:
      - variation: 1
        text: ¿Cuál es la meta final de la seguridad vial?
        answer: Que dejen de ocurrir siniestros
        wrong:
          - text: Que los siniestros bajen a un nivel razonable
            note: Reducirlos es el comienzo del camino, no la meta.
          - text: Que toda infracción reciba su sanción
            note: Sancionar es un medio; lo que se busca es que no haya siniestros.
        explanation: Como los siniestros tienen causas evitables, la meta es su eliminación total. Reducirlos y suavizar sus efectos son los primeros pasos.
      - variation: 2
        situation: true
        text: Tu alcalde anuncia que los siniestros de la comuna bajaron un 50%. ¿Qué falta para cumplir la meta de la seguridad vial?
        answer: Eliminar los siniestros que quedan
        wrong:
          - text: Sostener esa baja por varios años
            note: Mantener la mitad de los siniestros sigue lejos de eliminarlos.
          - text: Quedar bajo el promedio del país
            note: La meta no se mide contra otros lugares; es que no haya siniestros.
        explanation: Tener menos siniestros es la primera etapa. Mientras siga habiendo alguno, queda trabajo por hacer.
      - variation: 3
        situation: true
        text: En tu ciudad instalan barreras que no evitan ningún choque, pero los hacen más leves. ¿Qué son frente a la meta de la seguridad vial?
        answer: Un primer paso, porque aminoran el daño
        wrong:
          - text: Un asunto aparte, porque no previenen
            note: Aminorar las consecuencias también es parte de la seguridad vial.
          - text: El paso final, porque siempre habrá choques
            note: La meta va más allá de suavizar los siniestros; es eliminarlos.
        explanation: El camino hacia cero siniestros parte por dos frentes a la vez, que sean menos y que hagan menos daño.
  - id: c3-percepcion-riesgo
    title: Percepción del riesgo
    rule: La mayoría percibe menos riesgo del que corre. El primer paso para corregirlo es dejar de creer que los siniestros les pasan a los demás.
    source: p. 33
    page: percepcion
    questions:
      - variation: 1
        text: Los gráficos comparan el riesgo real con el que siente una persona al volante. ¿Cuál representa a la mayoría?
        picture: c3-tres-percepciones
        alt: Tres gráficos. En el 1, el riesgo sentido supera al real; en el 2, son iguales; en el 3, el sentido es casi nulo
        answer: El gráfico 3
        wrong:
          - text: El gráfico 1
            note: Puede pasar en las primeras clases, pero lo habitual es sentir menos peligro del que hay.
          - text: El gráfico 2
            note: Esa es la percepción objetiva que hay que lograr, no la más común.
        explanation: La percepción suele ser subjetiva y poco realista. Dentro de un auto cómodo, el riesgo que se siente puede ser casi nulo.
      - variation: 2
        situation: true
        text: Acabas de obtener tu licencia y quieres ayudar a que haya menos siniestros. ¿Cuál es el primer paso?
        answer: Aceptar que tú también corres ese riesgo
        wrong:
          - text: Practicar hasta dominar bien el auto
            note: La práctica hace falta, pero quien se cree a salvo usa su habilidad para arriesgarse más.
          - text: Aprender a detectar a tiempo a los imprudentes
            note: Eso mantiene la idea de que el problema son los demás.
        explanation: Mientras creas que los siniestros son cosa de otros, no verás motivo para cambiar nada en tu manera de conducir.
      - variation: 3
        situation: true
        text: Tu tío lleva años adelantando en una cuesta donde está prohibido, sin chocar nunca. ¿Qué es esperable que haya pasado con su percepción del riesgo?
        answer: Bajó, porque hasta ahora le ha resultado
        wrong:
          - text: Se afinó, porque ya conoce bien cada curva
            note: Conocer la cuesta no le dice quién viene en contra; solo dejó de sentir el peligro.
          - text: Subió, porque sabe que la suerte se acaba
            note: Suele pasar lo contrario; cada vez que sale bien, asusta menos.
        explanation: Cada imprudencia que termina bien asusta menos, pero es igual de peligrosa. De esa diferencia nace la mayoría de los siniestros con víctimas.
  - id: c3-factores-riesgo
    title: Factores de riesgo
    rule: Distracciones, alcohol y drogas, velocidad inadecuada, y cansancio, fármacos o estrés pueden hacerte perder el control. Hay que eliminarlos.
    source: p. 34
    page: factores
    questions:
      - variation: 1
        situation: true
        text: Sales muy tenso de una reunión y vas a cruzar Antofagasta en un auto antiguo, por calles que no conoces. ¿Cuál de los principales factores de riesgo llevas?
        answer: El estrés con que vas a manejar
        wrong:
          - text: La antigüedad del auto
            note: Un auto antiguo bien mantenido no está entre los factores principales.
          - text: No conocer el recorrido
            note: Pide más atención, pero no es uno de los cuatro grupos principales.
        explanation: El estrés va en el mismo grupo que el cansancio, el sueño y los fármacos. Aunque no parezca una falta, puede hacerte perder el control.
      - variation: 2
        text: La velocidad inadecuada es uno de los principales factores de riesgo. ¿En qué parte de los siniestros con víctimas está presente?
        answer: En 1 de cada 4
        wrong:
          - text: En 1 de cada 10
            note: Pesa bastante más; aparece en la cuarta parte de los casos.
          - text: En 9 de cada 10
            note: Esa es la proporción de todas las fallas humanas juntas.
        explanation: Un solo factor aparece en la cuarta parte de los siniestros con víctimas, y eliminarlo depende únicamente de quien conduce.
      - variation: 3
        situation: true
        text: Antes de un viaje notas que llevas un factor de riesgo, uno solo. ¿Qué pide la conducción segura?
        answer: Procurar eliminarlo antes de partir
        wrong:
          - text: Compensarlo con menos velocidad y más distancia
            note: El factor sigue ahí; ir más lento no quita el sueño ni devuelve la atención.
          - text: Tener cuidado de que no se le sume un segundo
            note: No hacen falta dos; uno basta para perder el control.
        explanation: Cualquiera de los factores, por sí solo, puede hacerte perder el control del vehículo. Por eso se eliminan en vez de compensarlos.
