id: t6-senales-informativas
title: Señales de guía y de obras
pages:
  - key: colores
    title: Azul, verde y café
    body: |
      Las **señales informativas** no mandan ni advierten: te **orientan**, para que llegues a tu destino de la forma más segura, simple y directa. Son cuadradas o rectangulares. Unas te guían en la ruta y otras te cuentan qué hay cerca.

      ![Un letrero azul de autopista, uno verde de otra vía y uno café de un atractivo turístico](c6-senales-colores)

      En los letreros de destinos, el color de fondo depende, por lo general, del **tipo de vía**:

      - **Azul** en las **autopistas y autovías**.
      - **Verde** en las **demás vías**.

      El **café** se reserva para los **atractivos turísticos** y recreativos, como un lugar de artesanía, de buceo o de cabalgatas.

      Los **servicios** van en **azul**, con un dibujo fácil de reconocer: unos cubiertos para un restaurante, una cama para un alojamiento, una cruz roja para primeros auxilios, un avión para el aeropuerto. También los hay de teléfono y de baños.
  - key: guia
    title: Señales que te llevan
    body: |
      Un viaje bien señalizado sigue un orden. Antes de un cruce, las señales **de dirección** muestran los destinos con flechas. Después, las **de confirmación** listan las próximas localidades y sus distancias. Al llegar, las **de localización** dan el nombre del lugar.

      ![Señales de ruta alternativa, escudo de ruta, nombre y numeración de calle, balizas de acercamiento y salida inmediata](c6-senales-guia)

      Hay otras que conviene saber leer:

      - El **escudo** lleva el **número del camino**, como la Ruta 68. No es una distancia ni una velocidad.
      - La placa negra da el **nombre de la calle** y la numeración de esa cuadra.
      - Las **balizas de acercamiento** cuentan los 300, 200 y 100 metros que faltan para una salida de autopista.
      - **Salida inmediata**, con su flecha inclinada, marca que la salida **empieza ahí**. La cifra es el número que la identifica.
      - **Ruta alternativa** aparece donde un viraje está prohibido. Su plano te muestra cómo llegar igual a esa calle, **rodeando la manzana**.
  - key: lugares
    title: Qué hay más adelante
    body: |
      Otras informativas te muestran lugares útiles o te cuentan cómo funciona la vía.

      ![Señales de estacionamiento, peaje, parada mixta, pista de buses, control fotográfico y zona de espera de motos](c6-senales-lugares)

      La **E blanca sobre azul** indica **estacionamiento permitido** para cualquier vehículo. En Chile se usa la E, no la P de otros países. Una **caseta con su barrera** anuncia una **plaza de peaje**. Las demás se explican solas, porque llevan texto: paradas, pistas de buses, controles con cámara y zonas de espera para motos o ciclos.

      ### En la autopista

      Dos franjas blancas que se alejan representan sus dos calzadas.

      ![Señales de salida lateral derecha y de retorno en autopista](c6-senales-autopista)

      Si una flecha se desprende hacia un costado, hay una **salida lateral**. Si dibuja una U de una calzada a la otra, hay un **retorno**: un lugar habilitado para devolverte. Verás además un auricular con las letras SOS, que es un **teléfono de emergencia**, y un auto bajo unas ondas, que avisa del cobro con **televía**.
  - key: inicio-y-fin
    title: Una barra que no prohíbe
    body: |
      Ya sabes que, dentro de un anillo rojo, la barra diagonal prohíbe. Sobre un **panel azul** significa otra cosa: **aquí termina** lo que la misma señal, sin barra, había anunciado.

      ![Señales de inicio y de fin de autopista, de ciclobanda y de zona 30](c6-senales-terminos)

      - **Autopista.** Su símbolo son dos calzadas que pasan bajo un puente. Tachado, la autopista se acaba: el camino sigue, pero como una vía de otro tipo.
      - **Ciclobanda.** Es una franja de la calzada destinada a las bicicletas. Cuando termina, los ciclistas no desaparecen ni tienen prohibido seguir: lo más probable es que **se incorporen a tu pista**.
      - **Zona 30.** Es un sector de tránsito calmado, donde conviven peatones, ciclistas y autos. Al salir de él vuelve a regir el límite general, o el que indique la próxima señal.

      > Antes de interpretar una barra roja, mira el fondo. Círculo blanco: prohibido. Panel azul: fin.
  - key: obras
    title: Naranja quiere decir obras
    body: |
      Las **señales transitorias** se instalan mientras duran unos **trabajos en la vía**. Las reconoces por su color **naranja**, que indica que la situación no es permanente. Aunque te sepas el camino de memoria, hoy puede estar distinto.

      Hay una sola excepción: la **primera** señal, que anuncia **Trabajos en la vía** con una persona y su pala, es **amarilla**. Todas las que siguen son naranjas, hasta la de **Fin trabajos**.

      ![Señales de trabajos en la vía, angostamiento por obras, proximidad de desvío, desvío, fin de desvío y fin de trabajos](c6-senales-obras)

      Pueden ser de dos tipos:

      - **Preventivas.** Son rombos, y muchas repiten un dibujo que ya conoces en amarillo: una curva, un angostamiento, un badén o gravilla suelta. Significan lo mismo, pero la causa es la obra.
      - **Informativas.** Te guían, como las que anuncian un **desvío**, indican por dónde sigue y avisan dónde termina.
  - key: dentro-de-la-obra
    title: Al pasar por una obra
    body: |
      Una zona de trabajos reúne en pocos metros varios riesgos que no esperas en una calzada: **personas** trabajando, **maquinaria** que entra y sale, y **materiales** sueltos como arena, piedras o ripio. Por eso debes **moderar la velocidad** en todo el tramo, y reducirla más si hace falta. Vale también de noche o en domingo: aunque no haya nadie, los materiales siguen ahí.

      Estas tres señales se confunden con facilidad:

      ![Señales de trabajos en la vía, banderero y tránsito de maquinaria](c6-senales-faena)

      - **Trabajos en la vía** muestra a una persona inclinada, con una pala.
      - **Banderero** muestra a una persona de pie, con un brazo extendido. Más adelante alguien **regula el paso** por la obra, y puede indicarte que te detengas.
      - **Tránsito de maquinaria** muestra un cargador con su pala. Son las máquinas **de la obra**; el tractor sobre fondo amarillo, en cambio, advierte maquinaria agrícola.
concepts:
  - id: c6-senal-color-informativas
    title: Colores de las informativas
    rule: Las señales informativas suelen ser azules en autopistas y autovías, y verdes en otras vías. Las de servicios son azules, y las turísticas, de color café.
    source: pp. 81, 157
    page: colores
    questions:
      - variation: 1
        situation: true
        text: Este letrero apunta hacia otro camino. A juzgar por su color de fondo, ¿por qué tipo de vía vas tú ahora?
        picture: sign-ID-1b
        alt: Letrero verde con forma de flecha, con un destino y una ruta en letras blancas
        answer: Por una que no es autopista ni autovía
        wrong:
          - text: Por una autopista o por una autovía
            note: En ellas, los letreros de destinos suelen ser azules.
          - text: Por una de interés turístico
            note: El color propio de los atractivos turísticos es el café.
        explanation: En Chile, el verde es el color habitual de las señales informativas fuera de las autopistas y autovías.
      - variation: 2
        situation: true
        text: A lo lejos distingues un letrero de fondo café, pero todavía no lees su contenido. ¿Qué podría señalar?
        answer: Un lugar de venta de artesanía
        wrong:
          - text: Un tramo de camino sin pavimentar
            note: El café no describe la superficie del camino.
          - text: Un desvío por trabajos en la vía
            note: Los desvíos por obras se señalan en naranja.
        explanation: El café identifica los atractivos turísticos y recreativos, como la artesanía, el buceo o las cabalgatas.
      - variation: 3
        situation: true
        text: Llevas horas de viaje y buscas un restaurante o un baño. ¿Qué color de fondo tienen las señales que los anuncian?
        answer: Azul
        wrong:
          - text: Café
            note: El café indica atractivos turísticos, no servicios.
          - text: Blanco
            note: El fondo blanco es propio de las señales reglamentarias.
          - text: Amarillo
            note: El amarillo advierte peligros.
        explanation: Los servicios, como alimentación, alojamiento o baños, se informan con un símbolo sobre fondo azul.
  - id: c6-senal-guia
    title: Señales que guían
    rule: El escudo da el número del camino, Salida inmediata marca dónde empieza una salida y Ruta alternativa muestra cómo llegar a una calle hacia la que no se puede virar.
    source: p. 156
    page: guia
    questions:
      - variation: 1
        text: ¿Qué informa la cifra grande de esta señal?
        picture: sign-IV-2
        alt: Escudo azul con el texto V REGIÓN y el número 68
        answer: El número que identifica al camino
        wrong:
          - text: El kilómetro en el que vas
            note: La cifra del escudo es la misma en todo el recorrido.
          - text: La distancia hasta esa región
            note: Las distancias aparecen en las señales de confirmación, junto a cada localidad.
        explanation: Es el escudo de numeración de caminos. Te confirma por qué ruta vas.
      - variation: 2
        situation: true
        text: Vas por la pista derecha de una autopista y llegas a este letrero. ¿Dónde está la salida?
        picture: sign-ID-1a
        alt: Panel azul con la palabra Salida, el número 17 y una flecha inclinada hacia abajo y a la derecha
        answer: Ahí mismo, donde apunta la flecha
        wrong:
          - text: A 17 kilómetros, por la derecha
            note: La cifra identifica la salida y no es una distancia.
          - text: A 300 metros, después de las balizas
            note: Las balizas de acercamiento se instalan antes de este letrero.
        explanation: Es Salida inmediata. Marca el punto en que se deja la autopista, y el 17 es el número de esa salida.
      - variation: 3
        situation: true
        text: Quieres tomar avenida Matta hacia la izquierda y, antes del cruce, ves esta señal. ¿Para qué está ahí?
        picture: sign-IP-1
        alt: Panel verde con un plano de calles, una flecha negra que las recorre y un pequeño círculo rojo tachado
        answer: Para mostrarme un recorrido que reemplaza ese viraje
        wrong:
          - text: Para desviarme mientras duren unos trabajos en la vía
            note: Los desvíos por obras se señalan en naranja.
          - text: Para advertirme que más adelante hay una rotonda
            note: La rotonda se advierte con un rombo amarillo de tres flechas.
        explanation: Es Ruta alternativa. Como el viraje directo está prohibido, te enseña a llegar rodeando la manzana.
  - id: c6-senal-lugares
    title: Informativas sin texto
    rule: Sobre azul, una E indica estacionamiento permitido; una caseta con barrera, una plaza de peaje, y una flecha en U entre dos calzadas, un retorno.
    source: pp. 105, 158
    page: lugares
    questions:
      - variation: 1
        situation: true
        text: Recorres el centro de Curicó y ves esta señal junto a la solera. ¿Qué indica?
        picture: sign-IE-1a
        alt: Cuadrado azul con una letra E blanca
        answer: Que ahí puede estacionar cualquier vehículo
        wrong:
          - text: Que ahí estacionan solo vehículos autorizados
            note: El estacionamiento reservado lleva un anillo verde y la palabra RESERVADO.
          - text: Que ahí se puede estacionar solo de día
            note: Sin una leyenda que lo limite, el permiso vale a toda hora.
        explanation: Es Estacionamiento permitido. Sin anillo, barra ni leyenda, no excluye a nadie.
      - variation: 2
        situation: true
        text: Viajando al sur te encuentras con este panel. ¿A qué te aproximas?
        picture: sign-IO-1
        alt: Cuadrado azul con una estructura blanca alta y un brazo inclinado a su lado
        answer: A una plaza de peaje
        wrong:
          - text: A una bomba de bencina
            note: El dibujo es una caseta con su barrera, no un surtidor.
          - text: A un cruce de tren con barreras
            note: Ese cruce es un peligro y se advierte con un rombo amarillo.
          - text: A un control de aduana
            note: El control se ordena con una señal reglamentaria, de anillo rojo.
        explanation: La caseta con la barrera levantada informa de un lugar de cobro de peaje.
      - variation: 3
        text: ¿Qué informa este panel a quienes van por una autopista?
        picture: c6-senales-retorno
        alt: Cuadrado azul con dos franjas blancas que se alejan y una flecha curva que pasa de una a la otra
        answer: Que hay un lugar habilitado para devolverse
        wrong:
          - text: Que viene una curva muy cerrada a la izquierda
            note: Las curvas se advierten con un rombo amarillo.
          - text: Que la vía termina y es obligatorio regresar
            note: Una señal informativa no obliga, y el fin de autopista lleva una barra roja.
        explanation: Es Retorno en autopista. Indica por dónde puedes pasar a la calzada del sentido contrario.
  - id: c6-senal-informativa-tachada
    title: Paneles azules tachados
    rule: Sobre un panel azul, la barra roja no prohíbe. Marca el fin de lo dibujado, como una autopista, una ciclobanda o una zona 30.
    source: pp. 158-159
    page: inicio-y-fin
    questions:
      - variation: 1
        situation: true
        text: Manejas con varios ciclistas a tu derecha y todos pasan junto a esta señal. ¿Qué cambia desde ahí?
        picture: sign-IO-7b
        alt: Cuadrado azul con una bicicleta y unas líneas blancas, cruzado por una barra roja
        answer: Se acaba su franja, y pueden incorporarse a mi pista
        wrong:
          - text: Ya no pueden seguir, y deben detenerse y bajarse
            note: La prohibición muestra la bicicleta tachada dentro de un anillo rojo.
          - text: Ya no pueden salir de su franja hacia mi pista
            note: Un panel azul tachado no prohíbe nada, sino que marca un término.
        explanation: Es Fin ciclobanda. Los ciclistas pierden su espacio propio y pasan a compartir la calzada contigo.
      - variation: 2
        text: ¿Cómo se interpreta la barra roja de esta señal?
        picture: sign-IO-11b
        alt: Panel azul con un peatón, un auto, una bicicleta y el texto ZONA 30, cruzado por una barra roja
        answer: Termina el sector limitado a 30 km/h
        wrong:
          - text: Se prohíbe superar los 30 km/h desde ahí
            note: El comienzo de la zona se indica con el mismo panel, sin tachar.
          - text: Se prohíbe entrar en auto a la zona 30
            note: Las prohibiciones de circular llevan un anillo rojo.
        explanation: Es Fin zona 30. En una señal informativa, la barra indica que lo anunciado se acaba.
      - variation: 3
        situation: true
        text: Llegando a Puerto Montt aparece este panel a tu derecha. ¿Qué te está diciendo?
        picture: c6-senales-fin-autopista
        alt: Cuadrado azul con dos franjas blancas que pasan bajo un puente, cruzado por una barra roja
        answer: Que desde ahí la vía deja de ser una autopista
        wrong:
          - text: Que está prohibido entrar a la autopista
            note: La barra sobre azul marca un término, no una prohibición.
          - text: Que el paso bajo el puente está cerrado
            note: El puente es parte del símbolo de autopista, y el camino continúa.
        explanation: Es Fin de autopista. El mismo símbolo, sin la barra, marca su inicio.
  - id: c6-senal-transitoria
    title: Color de las señales de obras
    rule: Las señales transitorias son naranjas y se deben a trabajos en la vía. Solo la primera, que anuncia los trabajos, es amarilla.
    source: pp. 81, 160
    page: obras
    questions:
      - variation: 1
        situation: true
        text: En la ruta ves esta señal de trabajos. ¿Qué deduces de que sea amarilla?
        picture: sign-PT-1
        alt: Rombo amarillo con una persona que usa una pala
        answer: Que es el primer aviso de la obra
        wrong:
          - text: Que la obra es de carácter permanente
            note: La obra es temporal, aunque su primera señal sea amarilla.
          - text: Que la obra no ocupa la calzada
            note: El color no dice qué parte de la vía está intervenida.
        explanation: La señal que abre una zona de trabajos es la única amarilla. Las que vienen después son naranjas.
      - variation: 2
        text: Esta señal también existe en amarillo. ¿Qué indica el cambio de color?
        picture: sign-PTF-1b
        alt: Rombo naranja con dos líneas verticales que quedan más juntas arriba
        answer: Que el angostamiento es temporal
        wrong:
          - text: Que el angostamiento es más peligroso
            note: El naranja no mide la gravedad del peligro, sino su duración.
          - text: Que el angostamiento está más cerca
            note: El color no informa de la distancia.
        explanation: El naranja identifica a las señales transitorias, que se retiran cuando terminan los trabajos.
      - variation: 3
        situation: true
        text: Por una repavimentación cierran un tramo de autopista y debes seguir los letreros del desvío. ¿De qué color será su fondo?
        answer: Naranja
        wrong:
          - text: Azul
            note: El azul es para la información permanente de la autopista.
          - text: Amarillo
            note: En una obra, la única señal amarilla es la que la anuncia.
        explanation: Las señales transitorias son naranjas tanto si advierten un peligro como si entregan información.
  - id: c6-senal-zona-de-trabajos
    title: Riesgos de una zona de trabajos
    rule: En una obra puede haber un banderero, maquinaria y materiales sueltos. Sus señales te piden moderar la velocidad en todo el tramo.
    source: pp. 81, 160
    page: dentro-de-la-obra
    questions:
      - variation: 1
        situation: true
        text: Camino a Ovalle aparece esta señal. ¿Con qué te vas a encontrar?
        picture: sign-PT-3
        alt: Rombo naranja con una persona de pie que extiende un brazo y sostiene un objeto
        answer: Con alguien que regula el paso por una obra
        wrong:
          - text: Con un control de documentos de Carabineros
            note: El naranja corresponde a trabajos en la vía, no a controles policiales.
          - text: Con trabajadores que cruzan a pie por una obra
            note: La figura no camina, sino que hace una indicación al tránsito.
        explanation: Es la señal Banderero. Acércate despacio, porque esa persona puede indicarte que te detengas.
      - variation: 2
        text: ¿Qué vehículos anuncia esta señal?
        picture: sign-PT-4
        alt: Rombo naranja con un vehículo de ruedas grandes, visto de perfil
        answer: Máquinas de una faena en el camino
        wrong:
          - text: Tractores de los campos vecinos
            note: La maquinaria agrícola se advierte con un rombo amarillo.
          - text: Cargadores de una mina cercana
            note: Ese sería un riesgo permanente, y el naranja indica trabajos temporales en la vía.
        explanation: Es Tránsito de maquinaria. El fondo naranja te dice que son máquinas de una obra, que pueden entrar a tu pista.
      - variation: 3
        situation: true
        text: Un domingo entras a un tramo con señales naranjas y no ves a nadie trabajando. ¿Dónde debes moderar la velocidad?
        answer: En toda la obra, de principio a fin
        wrong:
          - text: Recién donde vea máquinas o materiales
            note: La arena o el ripio sueltos pueden notarse cuando ya estás encima.
          - text: Recién donde una señal fije una máxima menor
            note: En una obra se modera la velocidad aunque no haya una cifra señalizada.
        explanation: Aunque no haya personas, puede haber arena, ripio o maquinaria en la vía.
