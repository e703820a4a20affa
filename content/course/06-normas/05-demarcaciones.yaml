id: t6-demarcaciones
title: La vía y sus marcas
pages:
  - key: partes
    title: Las partes de la vía
    body: |
      Las normas usan palabras precisas, y conviene conocerlas antes de seguir. Una **vía** es cualquier lugar destinado al tránsito. En zona urbana se llama calle o avenida; en zona rural, **camino**.

      ![Una calle vista desde arriba, con la acera, la calzada, una pista y el eje señalados](c6-calzada-pista-y-eje)

      | Nombre | Qué es |
      | --- | --- |
      | Calzada | La parte para vehículos y animales |
      | Pista | Una faja para una sola fila de vehículos |
      | Eje de calzada | La línea que separa los sentidos opuestos |
      | Acera | La parte para peatones |
      | Platabanda | La zona de la acera con árboles, pasto y postes |
      | Berma | La faja junto a la calzada de un camino, pavimentada o no |
      | Cuneta | En una calle, el ángulo entre calzada y acera; en un camino, el foso lateral |

      **Las pistas y el eje existen aunque nadie los haya pintado.** En un camino de doble tránsito sin marcas, el eje imaginario parte la calzada en dos mitades iguales, y la tuya es la derecha.

      Un **cruce** es la unión de una vía con otra, aunque no la atraviese. La **intersección** es el área que comparten sus calzadas.
  - key: lineas
    title: Líneas a lo largo de la calzada
    body: |
      Las marcas pintadas en el pavimento se llaman **demarcaciones**. Las que corren a lo largo de la vía te dicen si puedes salir de tu pista.

      ![Tres tramos de camino, con línea segmentada, continua y mixta, y desde qué lado se puede traspasar cada una](c6-tipos-de-linea)

      La **línea segmentada** o discontinua se puede traspasar, con dos condiciones: avisar antes y no poner a nadie en riesgo.

      La **línea continua** no se traspasa. Se pinta donde hacerlo es inseguro, por ejemplo antes de una curva o de una loma que tapa la vista (un cambio de rasante). Vale aunque el camino te parezca despejado o quien va adelante sea muy lento.

      La **línea mixta** junta una de cada tipo. Mira la que queda **de tu lado**: si es segmentada, puedes traspasar; si es continua, no. Así, en un mismo tramo, un sentido puede adelantar y el otro debe esperar.

      > De noche te ayudan las tachas reflectantes. Las **blancas** acompañan a las líneas segmentadas y las **rojas**, a las continuas.
  - key: bordes
    title: La berma y las líneas amarillas
    body: |
      La línea del costado marca dónde termina la calzada. Al otro lado está la **berma**, una franja de seguridad por la que **no se circula**: ni para avanzar en un taco, ni para ir lento, ni para dejar pasar a quien viene apurado. En zona rural puedes traspasar esa línea y quedarte en la berma si tienes una **emergencia**.

      A veces el borde se vuelve segmentado, con trazos distintos de los que separan las pistas. Eso ocurre donde sí está previsto cruzarlo: un ensanche antes de un cruce, una zona de estacionamiento o una pista para acelerar o desacelerar.

      ### Cuando la pintura es amarilla

      En Chile, el eje y los bordes son normalmente blancos. A lo largo de la vía, el amarillo tiene dos usos que debes distinguir:

      - **En la ciudad**, una franja amarilla continua en la solera o al borde de la calzada **prohíbe estacionar** en todo su largo. No necesita letrero ni tiene horario.
      - **En la montaña**, donde nieva seguido, el eje y los bordes pueden ser amarillos. Se leen igual que los blancos: lo que importa es si son continuos o segmentados.

      ![Una calle con una franja amarilla a lo largo de parte de la solera](c6-solera-amarilla)
  - key: cruces
    title: Las marcas de un cruce
    body: |
      La **línea de detención** es la raya blanca que atraviesa tu pista antes de un semáforo, un PARE, un CEDA EL PASO o un paso de peatones. Cuando te toca parar, **todo tu auto queda antes de ella**.

      Si no está pintada, igual existe:

      - En un paso de peatones o un cruce con semáforo, está **al menos un metro antes**.
      - En los demás cruces, justo antes de la intersección.

      Algunos cruces con semáforo tienen dos líneas. Entre ambas queda la **zona de espera especial**, para que bicicletas o motos partan delante del resto. En auto te detienes ante la primera línea que encuentras, aunque la zona esté vacía.

      Donde no hay semáforo, el **paso de cebra** se pinta con franjas blancas, y muchas veces lo anuncian unas **líneas en zigzag** al borde de la calzada.

      ### No bloquear el cruce

      ![Un cruce cubierto por una reja de líneas amarillas diagonales](c6-reja-amarilla)

      Esta reja amarilla se usa en vías con mucho taco. Puedes pasar sobre ella, pero **no quedar detenido encima**. Entra únicamente si a la salida hay espacio para tu auto, aunque tengas luz verde o la preferencia.
  - key: simbolos
    title: Flechas, palabras y achurados
    body: |
      El pavimento también lleva símbolos y leyendas. Están justo donde miras al conducir, y debes respetarlos tal como a un letrero.

      Las **flechas** muestran hacia dónde se puede ir desde cada pista, o avisan que debes abandonarla. Las **leyendas**, como PARE o LENTO, y el triángulo de CEDA EL PASO te dan una orden o te advierten un peligro.

      ![Una bifurcación con un área de franjas blancas entre las dos ramas](c6-achurado)

      Un **área achurada** es una superficie cubierta de franjas que separa y encauza los flujos, por ejemplo donde una vía se divide. Trátala como si fuera una isla de cemento: **no circules ni estaciones sobre ella**. Tampoco es un lugar para esperar un hueco ni un atajo para una salida que se te pasó.

      Otras líneas delimitan paradas de buses, ciclovías y pistas prioritarias para vehículos de emergencia.
concepts:
  - id: c6-calzada-y-eje
    title: Calzada, pista y eje
    rule: La calzada es la parte de la vía para vehículos. Se divide en pistas, y su eje, pintado o imaginario, separa los dos sentidos.
    source: pp. 87, 162-164
    page: partes
    questions:
      - variation: 1
        text: ¿Cómo se llama toda la franja que abarca la medida marcada con la letra A?
        picture: c6-franja-a
        alt: Un camino visto desde arriba. La medida A va de una línea de borde a la otra e incluye los dos sentidos
        answer: Calzada
        wrong:
          - text: Pista
            note: Una pista da cabida a una sola fila; aquí hay dos.
          - text: Platabanda
            note: Es la zona de la acera con áreas verdes y postes.
          - text: Berma
            note: Las bermas quedan fuera de las líneas de borde.
        explanation: La calzada es todo el ancho destinado a los vehículos. Esta tiene dos pistas, una por sentido.
      - variation: 2
        situation: true
        text: Vas por un camino de ripio de doble tránsito en Chiloé, sin ninguna línea pintada. ¿Qué parte te corresponde?
        answer: La mitad derecha, venga o no alguien de frente
        wrong:
          - text: El centro, y la derecha si viene alguien
            note: El eje existe aunque no se vea, y por el centro lo estarías invadiendo.
          - text: La huella firme, y la derecha en las curvas
            note: Una huella más cómoda no cambia el lado por el que se circula, tampoco en las rectas.
        explanation: Sin pintura, el eje es imaginario y divide la calzada en dos partes iguales, una para cada sentido.
      - variation: 3
        situation: true
        text: En una clase práctica, tu instructora te dice que vas «muy cerca del eje». ¿A qué te estás acercando?
        answer: Al límite con el sentido contrario
        wrong:
          - text: A la línea donde comienza la berma
            note: Esa es la línea de borde de calzada.
          - text: Al desnivel entre la calzada y la acera
            note: Ese ángulo se llama cuneta.
        explanation: El eje de calzada separa los flujos opuestos. Ir pegado a él te deja con poco margen frente a quienes vienen.
  - id: c6-linea-continua
    title: Línea continua y segmentada
    rule: La línea segmentada (tachas blancas) se puede traspasar avisando y sin riesgo. La continua (tachas rojas) no se traspasa.
    source: p. 82
    page: lineas
    questions:
      - variation: 1
        situation: true
        text: El camión va a 30 km/h y no ves a nadie de frente. ¿Puedes usar la otra pista para pasarlo?
        picture: c6-camion-linea-continua
        alt: Tu auto va detrás de un camión en un camino con una línea blanca sin cortes al centro
        answer: No, hasta que cambie la demarcación
        wrong:
          - text: Sí, mientras vaya a menos de la mitad del límite
            note: La lentitud del otro vehículo no crea una excepción.
          - text: No, hasta que él se cargue a la berma
            note: Aunque te deje espacio, la línea sigue sin poder traspasarse.
        explanation: La línea continua marca un tramo donde salir de la pista es inseguro, aunque desde tu asiento parezca despejado.
      - variation: 2
        situation: true
        text: De noche y con lluvia casi no distingues la pintura, pero al centro del camino brilla una hilera de tachas rojas. ¿Qué te indican?
        answer: Que ahí la línea es continua
        wrong:
          - text: Que voy contra el tránsito
            note: El color de las tachas informa el tipo de línea, no el sentido.
          - text: Que se acerca una zona de trabajos
            note: Los trabajos se anuncian con señales transitorias.
        explanation: Las tachas rojas acompañan a las líneas que no se pueden traspasar. Las segmentadas llevan tachas blancas.
      - variation: 3
        text: ¿Qué te permite una línea blanca segmentada entre dos pistas?
        answer: Traspasarla, siempre que avise y no cree un riesgo
        wrong:
          - text: Traspasarla, solo si debo esquivar un obstáculo
            note: También sirve para un cambio de pista normal.
          - text: Traspasarla, con preferencia una vez que señalizo
            note: Señalizar es obligatorio, pero no te da preferencia.
        explanation: La línea segmentada deja la decisión en tus manos. Avisar y comprobar que es seguro sigue siendo tu tarea.
  - id: c6-linea-mixta
    title: Línea mixta
    rule: Una línea mixta solo puede traspasarla quien circula por el lado en que es segmentada.
    source: p. 82
    page: lineas
    questions:
      - variation: 1
        text: Según la demarcación, ¿cuál de estos autos podrá traspasar el eje cuando tenga la vía despejada?
        picture: c6-mixta-dos-autos
        alt: Dos líneas al centro de un camino. Del lado del auto A la línea es segmentada; del lado del auto B, continua
        answer: El auto A
        wrong:
          - text: El auto B
            note: B tiene de su lado la línea continua.
          - text: Ninguno
            note: La continua frena a quien la tiene de su lado, no a ambos.
        explanation: En una línea mixta, cada cual obedece a la que tiene más cerca. La de A es la segmentada.
      - variation: 2
        situation: true
        text: Subes hacia Farellones detrás de un bus. Al centro hay dos líneas, y la más cercana a ti es continua; la otra, segmentada. ¿Quiénes pueden adelantar en ese tramo?
        answer: Los que bajan, pero no los que suben
        wrong:
          - text: Los que suben, pero no los que bajan
            note: Quienes suben, como tú, tienen de su lado la línea continua.
          - text: Ni los que suben ni los que bajan
            note: La continua rige para un solo lado; el otro obedece a la segmentada.
        explanation: Para ti rige la continua. En ese tramo pueden adelantar únicamente los del otro sentido.
      - variation: 3
        text: ¿Para qué se pinta una línea continua junto a una segmentada en el eje de un camino?
        answer: Para dejar adelantar a uno solo de los sentidos
        wrong:
          - text: Para avisar que pronto se prohibirá adelantar a todos
            note: No es un aviso previo; ya rige, con una regla distinta para cada lado.
          - text: Para dejar adelantar solo a los vehículos lentos
            note: No distingue entre vehículos, sino entre lados.
        explanation: Un mismo tramo puede ser seguro en una dirección e inseguro en la otra. La línea mixta da a cada lado su propia regla.
  - id: c6-uso-de-la-berma
    title: La línea de borde y la berma
    rule: Por la berma no se circula. La línea de borde se traspasa en una emergencia en zona rural, o donde es segmentada.
    source: p. 82
    page: bordes
    questions:
      - variation: 1
        situation: true
        text: Vas a 80 km/h por un camino con berma ancha y pavimentada. Una camioneta quiere pasarte. ¿Por dónde sigues?
        answer: Por mi pista, cerca del borde derecho
        wrong:
          - text: Por la berma, hasta que termine de pasar
            note: Parece cortés, pero la berma no es para circular.
          - text: Con dos ruedas en la berma, señalizando
            note: Ocuparla a medias también es circular por ella.
        explanation: La berma es una franja de seguridad, esté o no pavimentada. En ella puede haber alguien caminando o un auto en pana.
      - variation: 2
        text: En un camino rural, ¿cuál de estos motivos justifica traspasar la línea continua del borde?
        answer: Detenerse en la berma por un neumático pinchado
        wrong:
          - text: Avanzar por la berma para que pase una fila
            note: Los vehículos lentos también deben ir por la calzada.
          - text: Circular por la berma cuando hay niebla
            note: Con niebla se reduce la velocidad en la propia pista; en la berma puede haber alguien detenido.
        explanation: La berma debe estar libre justamente para quien sufre una emergencia y necesita quedarse fuera de la calzada.
      - variation: 3
        situation: true
        text: En la carretera, la línea de borde a tu derecha pasa de continua a segmentada, con trazos más anchos. ¿Qué puede haber ahí?
        answer: Una pista para desacelerar y salir de la vía
        wrong:
          - text: Un tramo de berma habilitado para adelantar
            note: La berma no se habilita para adelantar.
          - text: Un tramo donde la berma está en mal estado
            note: Los cortes de la línea no informan del estado de la berma.
        explanation: El borde se segmenta donde está previsto cruzarlo, como en pistas de aceleración o desaceleración, ensanches y estacionamientos.
  - id: c6-lineas-amarillas
    title: Líneas amarillas
    rule: En la ciudad, una franja amarilla continua en el borde prohíbe estacionar. En caminos con nieve, el eje y los bordes pueden ser amarillos y valen como los blancos.
    source: p. 82
    page: bordes
    questions:
      - variation: 1
        situation: true
        text: Buscas dónde dejar el auto y encuentras este tramo libre, sin letreros. ¿Qué indica la franja?
        picture: c6-solera-amarilla
        alt: Una calle con una franja amarilla continua a lo largo de parte de la solera
        answer: Que ahí no se estaciona a ninguna hora
        wrong:
          - text: Que ahí se estaciona pagando parquímetro
            note: El amarillo no marca un cobro, sino una prohibición.
          - text: Que ahí no se estaciona en horario hábil
            note: La franja no tiene horario; rige también de noche y en festivos.
        explanation: La franja amarilla continua basta por sí sola para prohibir el estacionamiento en todo su largo.
      - variation: 2
        situation: true
        text: Camino a un paso cordillerano, el eje pasa de blanco segmentado a amarillo segmentado. ¿Qué cambia para ti?
        answer: Nada, se puede traspasar igual que antes
        wrong:
          - text: Desde ahí ya no se puede adelantar
            note: Lo que prohíbe traspasar es el trazo continuo, no el color.
          - text: Desde ahí es obligatorio usar cadenas
            note: El color de la línea no ordena usar cadenas.
        explanation: Donde la nieve es frecuente, las líneas pueden pintarse amarillas. Su significado sigue dependiendo del trazo.
      - variation: 3
        text: ¿En qué vías de Chile es esperable que tanto el eje como los bordes estén pintados de amarillo?
        answer: En caminos de montaña donde suele nevar
        wrong:
          - text: En todos los caminos de doble tránsito
            note: Eso ocurre en otros países; aquí el eje normalmente es blanco.
          - text: En caminos costeros donde suele haber niebla
            note: La niebla no cambia el color de la demarcación.
        explanation: Una línea blanca se pierde sobre la nieve, así que en la cordillera puede reemplazarse por una amarilla.
  - id: c6-linea-de-detencion
    title: La línea de detención
    rule: Detente antes de la línea de detención, sin ocupar la zona de espera especial. Si no está pintada, queda al menos un metro antes del paso de peatones.
    source: pp. 83, 163, 165
    page: cruces
    questions:
      - variation: 1
        situation: true
        text: Llegas en auto a esta luz roja y no hay bicicletas ni motos a la vista. ¿Dónde te detienes?
        picture: c6-dos-lineas-de-detencion
        alt: En tu pista hay primero una línea A, luego un recuadro con una bicicleta pintada y después una línea B
        answer: Justo antes de la línea A
        wrong:
          - text: Justo antes de la línea B
            note: La zona debe quedar libre para quienes lleguen durante la roja.
          - text: Con las ruedas sobre la línea A
            note: La línea no se pisa; todo el auto queda antes de ella.
        explanation: Entre las dos líneas está la zona de espera especial, reservada a ciclos o motos. La línea B es para ellos.
      - variation: 2
        situation: true
        text: Vas a parar ante un paso de cebra cuya línea de detención se borró. ¿Qué distancia mínima dejas hasta las franjas?
        answer: 1 metro
        wrong:
          - text: Medio metro
            note: Quedarías más allá de la línea imaginaria.
          - text: 3 metros
            note: Puedes dejar más espacio, pero el mínimo es menor.
        explanation: La línea de detención existe aunque no se vea, y se entiende ubicada a no menos de un metro del paso.
      - variation: 3
        situation: true
        text: En una calle recién pavimentada y aún sin marcas, Jorge espera la verde con el parachoques a metro y medio de donde cruza la gente. ¿Está bien ubicado?
        answer: Sí, sin pintura se deja al menos un metro
        wrong:
          - text: Sí, sin pintura basta con no tapar el paso
            note: No basta; rige una línea imaginaria, al menos un metro antes del paso.
          - text: No, sin pintura se dejan al menos tres metros
            note: Puede dejar más espacio, pero el mínimo es un metro.
        explanation: En un cruce con semáforo siempre hay una línea de detención, pintada o imaginaria, que deja un margen a quienes cruzan.
  - id: c6-reja-amarilla
    title: La reja amarilla
    rule: En un cruce marcado con líneas amarillas diagonales solo puedes entrar si a la salida hay espacio para no quedar detenido en él.
    source: p. 83
    page: cruces
    questions:
      - variation: 1
        text: ¿Qué te exige la demarcación del centro de este cruce?
        picture: c6-reja-amarilla
        alt: Un cruce cubierto por líneas amarillas diagonales que forman cuadrados
        answer: Entrar solo si podré salir sin parar
        wrong:
          - text: Detenerme y mirar antes de entrar
            note: Con la salida despejada puedes pasar sin parar.
          - text: Ceder a peatones que cruzan en diagonal
            note: No es un paso de peatones; esos se pintan de blanco.
        explanation: Es la marca de «no bloquear cruce». Mantiene libre la intersección para la otra calle cuando hay taco.
      - variation: 2
        situation: true
        text: Tu calle tiene la preferencia en un cruce con reja amarilla, pero tu fila está parada justo a la salida. ¿Cuándo puedes entrar?
        answer: Cuando haya lugar para mi auto al otro lado
        wrong:
          - text: Cuando no venga nadie por la otra calle
            note: Alguien puede llegar mientras sigues detenido encima.
          - text: Cuando el auto de adelante suelte el freno
            note: Que empiece a moverse no asegura que te deje espacio.
        explanation: Tener la preferencia no te autoriza a tapar el cruce. Lo que decide es si podrás salir de la zona marcada.
      - variation: 3
        situation: true
        text: Rocío entra con luz verde a un cruce con reja amarilla. El taco la deja parada encima, pero logra salir antes de la roja. ¿Respetó la demarcación?
        answer: No, porque entró sin tener la salida despejada
        wrong:
          - text: Sí, porque despejó el cruce durante su luz verde
            note: La marca prohíbe quedar detenido ahí, con cualquier luz.
          - text: No, porque con verde igual se para ante la reja
            note: Con la salida despejada se puede pasar sin detenerse.
        explanation: La decisión se toma antes de entrar. Si no se ve espacio a la salida, se espera fuera de la reja.
  - id: c6-area-achurada
    title: Áreas achuradas
    rule: Las áreas achuradas encauzan el tránsito. No se circula ni se estaciona sobre ellas.
    source: p. 83
    page: simbolos
    questions:
      - variation: 1
        text: ¿Para qué sirve la zona con franjas blancas de la imagen?
        picture: c6-achurado
        alt: Una vía que se divide en dos, con un triángulo de franjas blancas entre las ramas
        answer: Para ordenar los flujos, sin que nadie la pise
        wrong:
          - text: Para esperar un hueco antes de cambiar de rama
            note: No es una zona de espera; no se puede circular sobre ella.
          - text: Para que se refugien los peatones que cruzan
            note: No es un paso ni un refugio peatonal.
        explanation: Es un área achurada. Funciona como una isla pintada que mantiene separados a quienes toman caminos distintos.
      - variation: 2
        situation: true
        text: Te das cuenta tarde de que esa era tu salida, y entre ella y tú ya hay un área achurada. ¿Qué uso puedes darle a esa área?
        answer: Ninguno, y sigo hasta la próxima salida
        wrong:
          - text: Esperar en ella hasta tener un hueco
            note: No es una zona de espera; sobre un achurado no se circula ni se para.
          - text: Desacelerar en ella, señalizando
            note: Para eso está la pista de desaceleración; el achurado no se pisa.
        explanation: Donde empieza el achurado terminó la oportunidad de cambiarse. Nadie espera que aparezca un auto desde ahí.
      - variation: 3
        situation: true
        text: Felipe estaciona cinco minutos sobre un área achurada, sin bajarse y sin tapar ninguna pista. ¿Cómo evalúas lo que hizo?
        answer: Mal, porque ahí no se puede ni siquiera circular
        wrong:
          - text: Mal, porque ahí se puede parar solo a dejar pasajeros
            note: Tampoco sirve para eso; el achurado debe quedar vacío.
          - text: Bien, porque sigue al volante y no estorba
            note: Quedarse en el auto no levanta la prohibición.
        explanation: El área achurada es un margen libre entre flujos. Si no se puede pasar por encima, menos todavía estacionar.
