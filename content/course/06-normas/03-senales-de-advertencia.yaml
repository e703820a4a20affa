id: t6-senales-de-advertencia
title: Señales de advertencia
pages:
  - key: rombo-amarillo
    title: El rombo amarillo
    body: |
      Las **señales de advertencia de peligro**, también llamadas **preventivas**, te avisan de un riesgo permanente del camino o de sus orillas. Son **rombos amarillos con un símbolo negro**. La excepción es la Cruz de San Andrés, de los cruces ferroviarios.

      Algunas tienen un amarillo **algo verdoso**. Son de la misma familia, y ese tono se usa sobre todo en las que se refieren a los **usuarios más vulnerables**, como peatones y escolares.

      ![Señales de cruce, maquinaria agrícola, carretelas, animales en la vía, salida de carros de bomberos y Cruz de San Andrés](c6-senales-advertencias)

      El dibujo muestra **lo que puedes encontrar**, no lo que está prohibido ni reservado: tractores, carretelas, animales o un carro de bomberos. Las de **cruces, bifurcaciones y convergencias** son un pequeño plano del lugar, en cruz, en T, en Y o con un ramal al costado.

      > Pasada cualquier señal de advertencia, **evita adelantar** y toma las precauciones del caso, como reducir la velocidad.
  - key: aviso-y-orden
    title: Primero el aviso, después la orden
    body: |
      Varias advertencias repiten el dibujo de una señal reglamentaria. No son lo mismo: el rombo te avisa **con anticipación** de algo que está **más adelante**, para que no te sorprenda a la salida de una curva.

      ![Señales de proximidad de PARE, de Ceda el paso, de semáforo y de rotonda, y advertencias de altura y de peso máximos](c6-senales-proximidad)

      - **Proximidad de PARE** y **de Ceda el paso** llevan la señal en miniatura y una flecha. No te detienes junto al rombo: empiezas a reducir, y cumples la orden en el cruce.
      - **Proximidad de semáforo** te prepara por si lo encuentras en rojo.
      - **Proximidad de rotonda** tiene tres flechas en círculo. Sobre un disco azul, esas mismas flechas serían la orden de rodear una minirrotonda.
      - **Altura, ancho, largo y peso máximos** anuncian un paso limitado, como un túnel o un puente. Te dan tiempo de buscar otra ruta si tu vehículo no cumple. La prohibición propiamente tal lleva el anillo rojo.
  - key: curvas
    title: La flecha dibuja el camino
    body: |
      En las señales de curvas, la flecha es el camino visto desde arriba. Tú estás en la base: **léela de abajo hacia arriba**. Nunca te manda a virar ni te autoriza a devolverte; muestra lo que hará la vía.

      ![Señales de curva, curva cerrada, curva muy cerrada, curva y contracurva, curva y contracurva cerrada y zona de curvas](c6-senales-curvas)

      **¿Qué tan cerrada es?**

      - Un arco suave es una **curva**.
      - Un ángulo recto es una **curva cerrada**.
      - Una flecha que se devuelve, como una horquilla, es una **curva muy cerrada**.

      **¿Cuántas son?**

      - Dos quiebres son una **curva y contracurva**: primero hacia un lado y enseguida hacia el otro. Con ángulos rectos, ambas son cerradas.
      - Una flecha que serpentea es una **zona de curvas**, con varias seguidas.

      Todas existen a la derecha y a la izquierda. Cuando hay más de una curva, el nombre lo da **la primera**, que es la de más abajo.
  - key: relieve
    title: Subidas, bajadas y lomos de toro
    body: |
      Estas señales muestran el camino **de perfil**, como si lo miraras desde la orilla.

      ![Señales de resalto, ubicación de resalto, resaltos sucesivos, badén, pendiente fuerte de bajada y pendiente fuerte de subida](c6-senales-relieve)

      El **resalto**, o lomo de toro, sobresale de la calzada y se dibuja como una joroba. Tiene tres señales:

      - La joroba sola avisa que hay uno **más adelante**.
      - Con una **flecha hacia abajo**, marca su **ubicación**: está ahí mismo.
      - Varias jorobas anuncian **resaltos sucesivos**.

      El **badén** es lo contrario: una **depresión** que atraviesa la calzada. Su dibujo está hundido al medio. Mucha gente ve en él dos lomos, así que fíjate en el centro de la figura.

      Las **pendientes fuertes** muestran un auto o un camión sobre una cuña. Se leen como un texto, **de izquierda a derecha**: si la cuña desciende, viene una **bajada**; si asciende, una **subida**.
  - key: ancho
    title: Cuando cambia el ancho
    body: |
      Aquí las dos líneas negras son los **bordes de la calzada**, vistos desde arriba. La parte de abajo es donde estás, y la de arriba, lo que viene. Si las lees al revés, entenderás justo lo contrario.

      ![Señales de angostamiento a ambos lados y a la derecha, puente angosto, y ensanchamiento a ambos lados, a la derecha y a la izquierda](c6-senales-ancho)

      Hazte dos preguntas:

      1. **¿Arriba quedan más juntas o más separadas?** Si se juntan, es un **angostamiento**. Si se separan, un **ensanchamiento**.
      2. **¿Cuál línea se quiebra?** Ese es el lado donde cambia la calzada: la derecha, la izquierda o ambos. La línea recta es el borde que sigue igual.

      El **puente angosto** se parece al angostamiento a ambos lados, pero sus líneas se juntan al medio y **vuelven a abrirse**, porque pasado el puente el camino recupera su ancho. Ante cualquiera de los dos, reduce la velocidad y no adelantes: tendrás menos espacio para cruzarte con otro vehículo.
  - key: mediana
    title: Tránsito de frente
    body: |
      Tres advertencias tienen una flecha que sube y otra que baja. La que **sube**, a la derecha, eres tú. La que **baja** es el tránsito que viene de frente.

      ![Señales de inicio de mediana, fin de mediana y dos sentidos de tránsito](c6-senales-mediana)

      La figura que aparece entre las flechas es la **mediana**, la franja central que separa los dos sentidos. Como siempre, abajo está el presente y arriba lo que viene.

      - **Inicio de mediana:** la figura está **arriba**. Más adelante los sentidos se separan, y debes seguir por la derecha de la franja.
      - **Fin de mediana:** la figura está **abajo**. La separación se acaba y tendrás a los vehículos contrarios en la pista de al lado.
      - **Dos sentidos de tránsito:** las flechas son rectas y no hay nada entre ellas. Tu vía, que era de un solo sentido, pasará a tener dos. Si vas por la izquierda, cámbiate a tiempo.
  - key: personas
    title: Peatones y ciclistas
    body: |
      Las señales con personas se parecen mucho entre sí, y la diferencia está en un detalle del dibujo. Todas te piden lo mismo: menos velocidad y más atención a las orillas.

      ![Señales de zona de peatones, paso de cebra cercano, escuela, niños jugando, ciclistas en la vía y cruce de ciclistas](c6-senales-personas)

      | Lo que ves | Lo que anuncia |
      | --- | --- |
      | Una persona caminando | Zona de peatones |
      | Una persona sobre franjas | Un paso de cebra |
      | Dos escolares | Zona de escuela |
      | Un niño y una pelota | Niños jugando |

      En una **zona de peatones** puede haber gente en todo el sector. Las franjas, en cambio, anuncian un lugar preciso de cruce, donde los peatones tienen la preferencia.

      Con las bicicletas pasa algo parecido. La bicicleta sola es **Ciclistas en la vía**: puedes encontrarlos pedaleando por tu mismo camino. Entre **dos líneas segmentadas** es **Cruce de ciclistas**: atravesarán tu calzada, así que búscalos hacia ambos lados.
  - key: terreno
    title: Peligros del terreno
    body: |
      Chile tiene cordillera, costa y mucho camino de ripio, y hay una señal para cada sorpresa. Cuatro muestran un auto en problemas; mira qué hay **debajo o al lado** de él.

      ![Señales de pavimento resbaladizo, desnivel severo, proyección de gravilla, ribera sin protección, zona de derrumbes y zona de avalanchas](c6-senales-terreno)

      - Huellas onduladas: **pavimento resbaladizo**.
      - Un escalón bajo las ruedas: **desnivel severo**, por ejemplo entre la calzada y la berma.
      - Piedras que saltan de la rueda: **proyección de gravilla**.
      - Agua: **ribera sin protección**.

      Otras dos muestran una ladera. Si caen rocas, es **zona de derrumbes**; si baja una masa de nieve, **zona de avalanchas**.

      ![Señales de viento lateral, túnel, cables de alta tensión, aeropuerto o aeródromo, barrera y peligro](c6-senales-entorno)

      La manga inflada advierte **viento lateral**; el arco, un **túnel**; el rayo, **cables de alta tensión**, y el avión, un **aeropuerto o aeródromo** cercano. Las franjas rojas y blancas destacan una **barrera**, y el signo de exclamación, cualquier otro **peligro**.
concepts:
  - id: c6-senal-advertencia
    title: Reconocer una advertencia
    rule: Un rombo amarillo, a veces verdoso si se trata de usuarios vulnerables, advierte un peligro permanente. Después de él, evita adelantar y toma precauciones.
    source: pp. 81, 155
    page: rombo-amarillo
    questions:
      - variation: 1
        situation: true
        text: Pensabas adelantar a un camión lento, con la pista contraria libre, cuando pasas esta señal. ¿Qué corresponde hacer?
        picture: sign-PI-4
        alt: Rombo amarillo con una cruz negra
        answer: Evitar el adelantamiento, porque viene un cruce de caminos
        wrong:
          - text: Detenerme, porque viene un cruce ferroviario
            note: La cruz simple es el plano de un cruce de caminos, sin línea de tren.
          - text: Pasarlo con precaución, porque un rombo no prohíbe nada
            note: Después de una advertencia se evita adelantar, y al llegar a un cruce está prohibido.
        explanation: La señal advierte un cruce. Como después de toda advertencia de peligro, hay que evitar los adelantamientos.
      - variation: 2
        situation: true
        text: En un camino del valle de Colchagua aparece esta señal. ¿Qué te comunica?
        picture: sign-PO-3
        alt: Rombo amarillo con un tractor
        answer: Que puedo encontrar máquinas agrícolas en la vía
        wrong:
          - text: Que las máquinas agrícolas no pueden usar la vía
            note: Para prohibirlas, el tractor iría tachado dentro de un anillo rojo.
          - text: Que hay máquinas reparando la vía por unos días
            note: La maquinaria de una obra se anuncia con un rombo naranja.
        explanation: El rombo amarillo no prohíbe nada. Advierte un riesgo habitual del lugar, en este caso vehículos lentos y anchos.
      - variation: 3
        text: Algunos rombos tienen un amarillo levemente verdoso. ¿Qué suelen advertir?
        answer: La presencia de usuarios vulnerables
        wrong:
          - text: La cercanía de un área silvestre protegida
            note: El tono verdoso no tiene relación con la naturaleza.
          - text: Un peligro que es solo temporal
            note: Los peligros temporales de una obra se señalan en naranja.
        explanation: Ese tono se usa sobre todo en las advertencias sobre peatones, escolares y ciclistas.
  - id: c6-senal-proximidad
    title: Avisos anticipados
    rule: Un PARE, una medida o unas flechas en círculo dentro de un rombo amarillo anuncian lo que hay más adelante. La orden se cumple al llegar a ese lugar.
    source: pp. 154-155
    page: aviso-y-orden
    questions:
      - variation: 1
        situation: true
        text: Antes de una curva, en un camino rural, te encuentras con esta señal. ¿Dónde debes detenerte?
        picture: sign-PO-13
        alt: Rombo amarillo con una flecha hacia arriba sobre un pequeño octágono rojo
        answer: Más adelante, en el cruce, venga alguien o no
        wrong:
          - text: Junto a este rombo y, de nuevo, en el cruce
            note: El rombo es un aviso y no obliga a detenerse donde está instalado.
          - text: Más adelante, en el cruce, solo si viene alguien
            note: Eso valdría para un Ceda el paso, pero lo anunciado es un PARE.
        explanation: Es Proximidad de señal PARE. Te da tiempo para reducir y detenerte donde esté el PARE.
      - variation: 2
        text: ¿En qué se diferencia esta señal de la que muestra la misma medida dentro de un anillo rojo?
        picture: sign-PF-5
        alt: Rombo amarillo con la medida 4,2 m entre un triángulo superior y otro inferior
        answer: Esta anuncia que la altura estará limitada más adelante
        wrong:
          - text: Esta limita la altura mientras duren unas obras
            note: Si se debiera a una obra, el rombo sería naranja.
          - text: Esta se refiere al ancho, y la otra, a la altura
            note: Los triángulos arriba y abajo indican altura en las dos señales.
        explanation: El rombo amarillo avisa con anticipación, para que un vehículo demasiado alto alcance a desviarse. El anillo rojo impone la restricción.
      - variation: 3
        situation: true
        text: A la entrada de Villarrica ves esta señal. ¿Para qué te preparas?
        picture: sign-PI-3
        alt: Rombo amarillo con tres flechas negras curvas que forman un círculo
        answer: Para llegar a una rotonda que está más adelante
        wrong:
          - text: Para rodear una minirrotonda en ese mismo punto
            note: La minirrotonda se señala con un disco azul.
          - text: Para tomar tres curvas cerradas seguidas
            note: Varias curvas seguidas se anuncian con una flecha que serpentea.
        explanation: Es Proximidad de rotonda. Por ser un rombo amarillo, avisa antes de que llegues a ella.
  - id: c6-senal-curvas
    title: Señales de curvas
    rule: La flecha dibuja el camino de abajo hacia arriba. En ángulo recto es una curva cerrada; en horquilla, una muy cerrada, y con dos quiebres, curva y contracurva.
    source: p. 153
    page: curvas
    questions:
      - variation: 1
        situation: true
        text: Conduces de noche por un camino que no conoces y tus focos iluminan esta señal. ¿Qué viene?
        picture: sign-PG-2a
        alt: Rombo amarillo con una flecha que sube y dobla en ángulo recto a la derecha
        answer: Una curva cerrada a la derecha
        wrong:
          - text: Un viraje obligado a la derecha
            note: Un rombo amarillo describe el camino, pero no ordena virar.
          - text: Una curva suave a la derecha
            note: La curva común se dibuja con un arco, sin ángulo recto.
        explanation: El ángulo recto de la flecha distingue a la curva cerrada. Reduce antes de llegar a ella.
      - variation: 2
        text: Según esta señal, ¿cómo sigue el camino?
        picture: sign-PG-4b
        alt: Rombo amarillo con una flecha ascendente con dos quiebres suaves, cuya punta queda más a la izquierda que su base
        answer: Con una curva a la izquierda y luego otra a la derecha
        wrong:
          - text: Con una curva a la derecha y luego otra a la izquierda
            note: La flecha se lee desde su base, y el primer quiebre va hacia la izquierda.
          - text: Con una pista menos, hacia la izquierda
            note: Los angostamientos se dibujan con dos líneas, no con una flecha.
        explanation: Es Curva y contracurva a la izquierda. El quiebre de más abajo es el primero que encontrarás.
      - variation: 3
        situation: true
        text: Te pasaste de tu destino y buscas dónde devolverte. En eso ves esta señal. ¿Qué anuncia?
        picture: sign-PG-6b
        alt: Rombo amarillo con una flecha que sube, gira a la izquierda y termina apuntando hacia abajo
        answer: Una curva muy cerrada hacia la izquierda
        wrong:
          - text: Un lugar habilitado para virar en U
            note: Las advertencias no autorizan maniobras, y aquí es el camino el que gira.
          - text: El final de un camino sin salida
            note: El camino continúa después del giro.
        explanation: La flecha en horquilla muestra que la vía gira hasta casi devolverse. Es la más cerrada de las curvas.
  - id: c6-senal-relieve
    title: Resaltos, badenes y pendientes
    rule: Una joroba anuncia un resalto, y con flecha marca su ubicación; un perfil hundido es un badén. Las pendientes se leen de izquierda a derecha.
    source: pp. 153-154
    page: relieve
    questions:
      - variation: 1
        situation: true
        text: Cerca de San Pedro de Atacama te topas con esta señal. ¿Qué habrá en la calzada?
        picture: sign-PG-10
        alt: Rombo amarillo con una franja negra horizontal, más gruesa en los extremos que al centro
        answer: Una depresión que la atraviesa
        wrong:
          - text: Dos lomos de toro seguidos
            note: Los resaltos sucesivos se dibujan como varias jorobas redondeadas.
          - text: Un tramo más estrecho al medio
            note: Los cambios de ancho se dibujan con dos líneas verticales.
        explanation: Es un badén. El dibujo muestra de perfil una calzada que se hunde y vuelve a subir.
      - variation: 2
        text: ¿Qué agrega la flecha al mensaje de esta señal?
        picture: sign-PG-8b
        alt: Rombo amarillo con una joroba negra y, debajo, una flecha que apunta hacia abajo
        answer: Que el resalto está en ese mismo lugar
        wrong:
          - text: Que después del resalto viene una bajada
            note: Las bajadas se anuncian con un vehículo sobre una cuña.
          - text: Que el resalto es para el sentido contrario
            note: La flecha apunta al suelo y no indica un sentido de tránsito.
        explanation: Sin flecha, la señal anticipa un resalto. Con flecha, marca su ubicación, y ya deberías ir despacio.
      - variation: 3
        situation: true
        text: Viajas con el auto cargado y ves esta señal a la salida de un pueblo. ¿Qué te espera?
        picture: sign-PG-7c
        alt: Rombo amarillo con un auto sobre una cuña negra, más alta a la derecha
        answer: Una subida pronunciada
        wrong:
          - text: Una bajada pronunciada
            note: En la señal de bajada, la cuña desciende hacia la derecha.
          - text: Un desnivel en la berma
            note: El desnivel severo muestra un auto ladeado sobre un escalón.
        explanation: La cuña se lee de izquierda a derecha. Como va ganando altura, anuncia una pendiente fuerte de subida.
  - id: c6-senal-ancho-calzada
    title: Señales de cambio de ancho
    rule: Las dos líneas son los bordes de la calzada, leídos de abajo hacia arriba. La que se quiebra marca el lado que cambia; si se juntan y reabren, es un puente angosto.
    source: p. 154
    page: ancho
    questions:
      - variation: 1
        situation: true
        text: Circulas por una avenida de dos pistas y aparece esta señal. ¿Qué le pasará a la calzada?
        picture: sign-PF-1b
        alt: Rombo amarillo con dos líneas verticales; la izquierda es recta y la derecha tiene un quiebre, con más separación abajo que arriba
        answer: Se angostará por la derecha
        wrong:
          - text: Se ensanchará por la derecha
            note: Eso resulta de leerla de arriba hacia abajo, y se lee al revés.
          - text: Recibirá un ramal por la derecha
            note: Una convergencia se dibuja como una rama unida a una barra gruesa.
        explanation: Hacia arriba, que es hacia donde avanzas, el borde derecho se acerca al izquierdo.
      - variation: 2
        situation: true
        text: En un camino interior de Chiloé te encuentras con esta señal. ¿Qué te advierte?
        picture: sign-PF-2
        alt: Rombo amarillo con dos líneas verticales, cercanas al centro y abiertas en los dos extremos
        answer: Un puente más estrecho que la vía
        wrong:
          - text: Un túnel de una sola pista
            note: El túnel se anuncia con un arco.
          - text: Un badén que cruza la calzada
            note: El badén se dibuja de perfil, como una franja horizontal hundida.
          - text: El comienzo de una mediana
            note: El inicio de mediana lleva dos flechas que rodean una figura.
        explanation: Es Puente angosto. Los bordes se juntan en el puente y vuelven a abrirse después de él.
      - variation: 3
        text: ¿Qué cambio en la vía anuncia este rombo?
        picture: sign-PF-3c
        alt: Rombo amarillo con dos líneas verticales; la derecha es recta y la izquierda tiene un quiebre, con más separación arriba que abajo
        answer: Un ensanchamiento a la izquierda
        wrong:
          - text: Un angostamiento a la izquierda
            note: En un angostamiento, las líneas quedan más juntas arriba.
          - text: Una curva y contracurva a la izquierda
            note: Las curvas se dibujan con una flecha, y aquí un borde sigue recto.
        explanation: Leída de abajo hacia arriba, la línea izquierda se aleja de la derecha. La calzada gana espacio por ese lado.
  - id: c6-senal-mediana
    title: Medianas y doble sentido
    rule: Con la figura arriba, entre dos flechas opuestas, empieza una mediana; con la figura abajo, termina. Sin figura, la vía pasa a tener dos sentidos.
    source: pp. 154-155
    page: mediana
    questions:
      - variation: 1
        situation: true
        text: Te acercas a Los Ángeles con poca visibilidad y alcanzas a leer esta señal. ¿Qué hay más adelante?
        picture: sign-PF-8a
        alt: Rombo amarillo con dos flechas curvas opuestas y una figura negra entre ellas, en la parte de arriba
        answer: El comienzo de una franja que separa los dos sentidos
        wrong:
          - text: El final de una franja que separa los dos sentidos
            note: En el fin de mediana, la figura está en la parte de abajo.
          - text: Un paso estrecho, donde los dos sentidos se turnan
            note: Las flechas se apartan, y cada sentido conserva su espacio.
        explanation: Es Inicio de mediana. La figura está arriba porque todavía no llegas a ella, y deberás pasar por su derecha.
      - variation: 2
        situation: true
        text: Después de pasar esta señal, ¿con qué riesgo nuevo debes contar?
        picture: sign-PF-8b
        alt: Rombo amarillo con dos flechas curvas opuestas y una figura negra entre ellas, en la parte de abajo
        answer: Con vehículos de frente, sin nada que nos separe
        wrong:
          - text: Con un bandejón que aparece en medio de la calzada
            note: Eso lo anuncia la señal que tiene la figura arriba.
          - text: Con vehículos que se suman a mi sentido por la izquierda
            note: La flecha izquierda apunta hacia abajo, así que ese tránsito viene en contra.
        explanation: Es Fin de mediana. La figura queda abajo, o sea, atrás, y los dos sentidos vuelven a ir juntos.
      - variation: 3
        situation: true
        text: Vas por la pista izquierda de una vía de un solo sentido y ves esta señal. ¿Qué haces?
        picture: sign-PO-1
        alt: Rombo amarillo con una flecha recta hacia abajo a la izquierda y otra hacia arriba a la derecha
        answer: Me cambio a la derecha, porque habrá tránsito de frente
        wrong:
          - text: Sigo donde voy, porque empezará una mediana
            note: Si empezara una mediana, habría una figura entre las flechas.
          - text: Me preparo para ceder, porque se pasará por turnos
            note: Eso lo ordena Preferencia al sentido contrario, que tiene anillo rojo y leyenda.
        explanation: Es Dos sentidos de tránsito. La pista por la que vas pasará a ser la de quienes vienen en contra.
  - id: c6-senal-personas
    title: Advertencias sobre personas
    rule: Una persona sobre franjas anuncia un paso de cebra; dos escolares, una escuela, y una bicicleta entre líneas segmentadas, un cruce de ciclistas.
    source: p. 155
    page: personas
    questions:
      - variation: 1
        situation: true
        text: Al atravesar un caserío ves esta señal al borde del camino. ¿Qué anuncia exactamente?
        picture: sign-PO-7
        alt: Rombo amarillo con una persona caminando, sin ningún otro dibujo
        answer: Un sector en el que suele haber gente a pie
        wrong:
          - text: Un paso de cebra a pocos metros
            note: La señal del paso de cebra lleva franjas bajo la persona.
          - text: Una calle que es solo para peatones
            note: Esa es una señal reglamentaria, con la figura blanca sobre negro.
        explanation: Es Zona de peatones. No marca un punto de cruce, así que pueden aparecer en cualquier parte del tramo.
      - variation: 2
        text: ¿A qué tipo de lugar te acercas cuando ves esta señal?
        picture: sign-PO-9
        alt: Rombo amarillo con dos figuras de distinta estatura que caminan juntas
        answer: A una escuela
        wrong:
          - text: A una plaza de juegos
            note: Niños jugando muestra a un niño con una pelota.
          - text: A un paseo peatonal
            note: El tránsito peatonal se indica con una placa negra.
          - text: A un paso de cebra
            note: Esa señal muestra a una persona sobre franjas.
        explanation: Las dos figuras son escolares. Cuenta con niñas y niños que pueden cruzar sin mirar.
      - variation: 3
        situation: true
        text: En una avenida de Talca pasas esta señal. ¿Por dónde te avisa que aparecerán las bicicletas?
        picture: sign-PO-14
        alt: Rombo amarillo con una bicicleta entre dos líneas horizontales segmentadas
        answer: Por los costados, atravesando mi calzada
        wrong:
          - text: Por delante, pedaleando en mi misma pista
            note: Eso lo advierte la bicicleta sola, sin líneas.
          - text: Por una ciclovía paralela a mi pista
            note: Las líneas son transversales a tu avance, no paralelas.
        explanation: Es Cruce de ciclistas. Las líneas segmentadas dibujan la franja por la que atraviesan la calle.
  - id: c6-senal-terreno
    title: Señales de peligros del terreno
    rule: Un auto con huellas onduladas advierte pavimento resbaladizo; sobre un escalón, desnivel severo, y con piedras que saltan de la rueda, proyección de gravilla.
    source: pp. 154, 156
    page: terreno
    questions:
      - variation: 1
        situation: true
        text: Bordeando el lago Llanquihue aparece esta señal. ¿De qué peligro te avisa?
        picture: sign-PE-2
        alt: Rombo amarillo con un auto ladeado sobre dos trazos ondulados
        answer: De un pavimento con poca adherencia
        wrong:
          - text: De una serie de curvas muy seguidas
            note: La zona de curvas se anuncia con una flecha que serpentea.
          - text: De ráfagas de viento por el costado
            note: El viento lateral se anuncia con una manga inflada.
        explanation: Es Pavimento resbaladizo. Los trazos son las huellas de un auto que patina.
      - variation: 2
        text: ¿Qué condición del camino representa este dibujo?
        picture: sign-PE-9
        alt: Rombo amarillo con un auto ladeado sobre una franja negra de grosor desigual
        answer: Un desnivel severo a un costado
        wrong:
          - text: Una pendiente fuerte de bajada
            note: Las pendientes muestran el vehículo de perfil sobre una cuña.
          - text: Una ribera sin protección
            note: En esa señal el auto cae hacia el agua.
          - text: Un pavimento muy resbaladizo
            note: Esa señal muestra huellas onduladas bajo el auto.
        explanation: El auto tiene las ruedas de un lado más abajo que las del otro. Caer en ese escalón puede desestabilizarlo.
      - variation: 3
        situation: true
        text: Sigues a una camioneta por el Cajón del Maipo y ves esta señal. ¿Qué puede ocurrir en ese tramo?
        picture: sign-PE-3
        alt: Rombo amarillo con parte de un auto y muchos fragmentos pequeños a su lado
        answer: Que las ruedas lancen piedras sueltas
        wrong:
          - text: Que caigan rocas desde el cerro
            note: La zona de derrumbes muestra una ladera, sin ningún auto.
          - text: Que los autos salpiquen agua acumulada
            note: Los fragmentos del dibujo son gravilla, no gotas.
        explanation: Es Proyección de gravilla. Ve más lento y aléjate del vehículo de adelante.
