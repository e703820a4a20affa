id: t6-estacionar
title: Cómo estacionar
pages:
  - key: partes
    title: Cada parte de la vía
    body: |
      Las normas para estacionar usan palabras precisas. Vale la pena aprenderlas, porque de ellas depende dónde puedes dejar el auto.

      ![Una calle, con su calzada, cuneta, platabanda y acera, y un camino, con su calzada y su berma](c6-partes-de-la-via)

      Una vía urbana es una **calle** o avenida. Una vía rural es un **camino**.

      - **Calzada:** la parte por donde van los vehículos y los animales. Se divide en **pistas**, franjas para una fila de vehículos, estén o no pintadas.
      - **Acera:** la parte de los peatones, que solemos llamar vereda.
      - **Platabanda:** la franja de pasto, árboles y postes. **Pertenece a la acera**, así que no es lugar para autos.
      - **Cuneta:** en una calle, el ángulo que forma la calzada con el borde de la acera. En un camino, la zanja poco profunda del costado.
      - **Berma:** la franja que corre junto a la calzada de un camino. Puede ser de pavimento o de tierra, y **no es parte de la calzada**.
  - key: posicion
    title: Dónde y cómo queda el auto
    body: |
      Un auto estacionado siempre estorba un poco, así que prefiere los estacionamientos fuera de la vía pública. Si lo dejas en la calle, va **al lado derecho, en el sentido del tránsito**. A la izquierda se puede únicamente donde una señal lo permita, aunque la calle sea de un solo sentido.

      Salvo que se autorice otra forma, queda paralelo a la cuneta:

      - a **30 cm de ella, como máximo**;
      - a **60 cm de los otros vehículos, como mínimo**.

      ![Auto estacionado a no más de 30 centímetros de la cuneta y a 60 centímetros o más del siguiente](c6-medidas-al-estacionar)

      En un camino rural, deja **el auto entero sobre la berma**. Si no hay berma, arrímalo todo lo posible a la cuneta derecha.

      Antes de irte, apaga el motor, pon el freno de mano, deja un cambio enganchado y saca la llave. Mira hacia atrás antes de abrir la puerta y cierra con llave. Nunca dejes adentro a niñas, niños pequeños ni animales.

      > En la fila de un semáforo también se guarda distancia: detente donde todavía veas los neumáticos traseros del vehículo de adelante.
  - key: pendiente
    title: Estacionar en pendiente
    body: |
      En una calle inclinada, el freno de mano y el cambio enganchado sujetan el auto. Las ruedas giradas son el tercer seguro: si los otros dos fallan, hacen que la solera lo detenga antes de que tome vuelo.

      Hacia dónde girarlas depende de hacia dónde rodaría el auto.

      ![En subida, las ruedas delanteras apuntan al centro de la calzada; en bajada, a la cuneta](c6-ruedas-en-pendiente)

      - **En bajada**, el auto se iría hacia adelante. Gira las ruedas **hacia la cuneta**, y la parte delantera del neumático topará con la solera.
      - **En subida**, se iría hacia atrás. Gíralas **hacia el centro de la calzada**, y será la parte trasera del neumático la que se apoye en la solera.

      Si estacionas a la derecha, eso significa volante a la derecha en bajada y volante a la izquierda en subida. Con las ruedas derechas, nada lo ataja: el auto rueda cerro abajo junto a la cuneta.
  - key: visible
    title: De noche o en pana
    body: |
      Un auto quieto y a oscuras se descubre demasiado tarde. Deja encendidas las **luces de estacionamiento** en dos casos:

      - de noche, en una vía **sin alumbrado público**;
      - a cualquier hora, si la **visibilidad es mala**, por ejemplo con niebla.

      ### Si una falla te deja donde no se puede estacionar

      1. Enciende las **luces de emergencia**, si funcionan.
      2. Ponte el **chaleco de alta visibilidad** antes de bajar.
      3. Instala en la calzada los **dispositivos reflectantes**, como el triángulo. Las luces no los reemplazan.

      El chaleco se usa cada vez que bajas en una emergencia, de día o de noche, aunque sea un momento. No sirve cualquiera: debe ser **amarillo** y tener bandas reflectantes de **al menos 50 mm** de ancho. Llévalo donde lo alcances sin bajarte.

      > La excepción al triángulo es la autopista: en sus pistas no se instala, porque caminar por ellas es demasiado peligroso.
concepts:
  - id: c6-partes-de-la-via
    title: Partes de la vía
    rule: La calzada es para vehículos y animales; la acera, con su platabanda, para peatones; la berma es la franja junto a la calzada de un camino.
    source: pp. 162, 164
    page: partes
    questions:
      - variation: 1
        text: En este camino rural, ¿cómo se llama la franja marcada con la letra A?
        picture: c6-franja-del-camino
        alt: Camino visto desde arriba. La letra A señala una franja plana y angosta entre la línea blanca del borde y el pasto
        answer: Berma
        wrong:
          - text: Cuneta
            note: En un camino, la cuneta es la zanja lateral.
          - text: Platabanda
            note: La platabanda es la franja verde de una acera, en la ciudad.
          - text: Pista auxiliar
            note: No es una pista, porque queda fuera de la calzada.
        explanation: La berma corre junto a la calzada de un camino sin ser parte de ella, tenga o no pavimento.
      - variation: 2
        situation: true
        text: Frente a tu casa hay una franja de pasto con árboles, entre la solera y el lugar por donde caminan los peatones. ¿A qué parte de la vía pertenece?
        answer: A la acera
        wrong:
          - text: A la berma
            note: La berma es propia de los caminos rurales.
          - text: A la cuneta
            note: En una calle, la cuneta es apenas el ángulo entre la calzada y la solera.
        explanation: Es la platabanda, un espacio de la acera destinado a áreas verdes y equipamiento. Por eso no se estaciona en ella.
      - variation: 3
        situation: true
        text: En el examen práctico, en plena ciudad, te piden acercar el auto a la cuneta. ¿A qué debes acercarlo?
        answer: Al ángulo entre la calzada y el borde de la acera
        wrong:
          - text: A la línea que separa la primera pista de la segunda
            note: Esa es una línea de pista, que está dentro de la calzada.
          - text: A la rejilla por donde se va la lluvia
            note: Eso es un sumidero. La cuneta recorre toda la cuadra.
        explanation: En las calles se llama cuneta al rincón que forma el desnivel entre calzada y acera. Desde ahí se mide tu separación al estacionar.
  - id: c6-posicion-al-estacionar
    title: Posición del auto estacionado
    rule: Estaciona a la derecha, a no más de 30 cm de la cuneta y a 60 cm o más de otros vehículos; en un camino, con todo el auto en la berma.
    source: p. 104
    page: posicion
    questions:
      - variation: 1
        situation: true
        text: Estacionas en paralelo y quedas a 45 cm de la cuneta y a 70 cm de los autos de adelante y de atrás. ¿Qué debes corregir?
        answer: Acercarme más a la cuneta
        wrong:
          - text: Alejarme más de los autos
            note: El mínimo entre vehículos es 60 cm, y lo cumples.
          - text: Nada, las dos medidas sirven
            note: A 45 cm de la cuneta te pasas del máximo, que es 30.
        explanation: Se permiten hasta 30 cm de separación con la cuneta, para quitarle el menor espacio posible al tránsito.
      - variation: 2
        situation: true
        text: En una calle de un solo sentido, sin señales de estacionamiento, el único espacio libre está al lado izquierdo. ¿Puedes usarlo?
        answer: No, haría falta una señal que lo permita
        wrong:
          - text: Sí, basta con quedar en el sentido del tránsito
            note: Además del sentido importa el lado, que debe ser el derecho.
          - text: No, a la izquierda nunca se permite
            note: Sí se puede donde la señalización lo autoriza.
        explanation: La regla es estacionar a la derecha. El lado izquierdo es una excepción que tiene que estar señalizada.
      - variation: 3
        situation: true
        text: Quieres estacionar para comprar fruta en una recta rural de una pista por sentido, con una berma ancha de tierra. ¿Cómo dejas el auto?
        answer: Con las cuatro ruedas sobre la berma
        wrong:
          - text: Con dos ruedas en la berma y dos en el pavimento
            note: La parte que queda en la calzada obliga a los demás a esquivarte.
          - text: En el borde de la pista, con intermitentes
            note: Si hay berma, se usa aunque sea de tierra.
        explanation: En un camino el tránsito viene rápido, así que ninguna parte del auto debe quedar en la calzada.
  - id: c6-estacionar-en-pendiente
    title: Las ruedas en una pendiente
    rule: Al estacionar en subida, gira las ruedas hacia el centro de la calzada; en bajada, hacia la cuneta.
    source: p. 104
    page: pendiente
    questions:
      - variation: 1
        text: Estos tres autos están estacionados en bajada, con la cuneta a su derecha. ¿Cuál dejó bien las ruedas delanteras?
        picture: c6-tres-autos-en-bajada
        alt: Tres autos desde arriba. A tiene las ruedas delanteras giradas a la izquierda; B, derechas, y C, giradas a la derecha
        answer: El auto C
        wrong:
          - text: El auto A
            note: Así se dejan en subida. En bajada, rodaría hacia el medio de la calle.
          - text: El auto B
            note: Con las ruedas derechas, nada lo detiene si falla el freno.
        explanation: En bajada el auto se iría hacia adelante. Con las ruedas hacia la cuneta, topa enseguida con la solera.
      - variation: 2
        situation: true
        text: Estacionas a la derecha en un cerro de Valparaíso, con el frente del auto apuntando cuesta arriba. Ya pusiste el freno de mano. ¿Cómo lo dejas?
        answer: Enganchado y con las ruedas hacia la calzada
        wrong:
          - text: Enganchado y con las ruedas hacia la cuneta
            note: Hacia la cuneta se dejan cuando el auto queda en bajada.
          - text: En neutro y con las ruedas hacia la calzada
            note: Las ruedas están bien, pero en neutro pierdes el seguro del motor.
        explanation: En subida el auto rodaría hacia atrás. Con las ruedas hacia el centro de la calzada, el neumático se apoya en la solera.
      - variation: 3
        text: ¿Para qué se dejan giradas las ruedas delanteras al estacionar un auto en pendiente?
        answer: Para que la solera lo ataje si rueda
        wrong:
          - text: Para que el volante quede trabado
            note: El volante trabado no impide que el auto ruede.
          - text: Para que el cambio enganchado no se suelte
            note: El cambio actúa igual con el volante en cualquier posición.
        explanation: Es un seguro por si fallan el freno de mano y el cambio. El neumático topa con el borde antes de que el auto tome velocidad.
  - id: c6-estacionado-visible
    title: Hacerte ver al estar detenido
    rule: Estacionado sin alumbrado o con mala visibilidad, usa las luces de estacionamiento; en una pana, luces de emergencia y dispositivos reflectantes.
    source: p. 106
    page: visible
    questions:
      - variation: 1
        situation: true
        text: De noche dejas el auto bien estacionado por media hora en una calle sin alumbrado público. ¿Qué luces quedan encendidas?
        answer: Las de estacionamiento
        wrong:
          - text: Las de emergencia
            note: Son para una pana u otro peligro, no para un auto bien estacionado.
          - text: Ninguna, si no estorba el paso
            note: Sin alumbrado, un auto apagado casi no se ve, aunque esté bien puesto.
        explanation: Esas luces existen para marcar un vehículo quieto. Donde no hay alumbrado deben quedar encendidas todo el tiempo.
      - variation: 2
        text: ¿En cuál de estos casos es obligatorio dejar encendidas las luces de estacionamiento?
        answer: De día, en la berma de un camino con niebla
        wrong:
          - text: De noche, en una avenida bien iluminada
            note: Con alumbrado público y buena visibilidad, el auto se ve sin ellas.
          - text: De día, en una calle con mucha pendiente
            note: La pendiente pide girar las ruedas, no encender luces.
        explanation: Se exigen de noche donde no hay alumbrado, y a cualquier hora cuando la visibilidad es deficiente.
      - variation: 3
        situation: true
        text: A mediodía, una pana te deja en la calzada de un camino rural recto, de doble sentido. ¿Con qué debes advertir a los demás?
        answer: Con el triángulo y las luces de emergencia
        wrong:
          - text: Con el triángulo y las luces bajas encendidas
            note: Las bajas son para circular. Una pana se avisa con las de emergencia.
          - text: Con las luces de emergencia y el capó abierto
            note: Ni las luces ni el capó reemplazan al triángulo, tampoco de día.
        explanation: El triángulo avisa antes de que los demás lleguen a tu auto. Las luces de emergencia lo complementan.
  - id: c6-chaleco-en-pana
    title: El chaleco de alta visibilidad
    rule: Si bajas del vehículo en una emergencia, usa siempre un chaleco amarillo con bandas reflectantes de al menos 50 mm de ancho.
    source: p. 106
    page: visible
    questions:
      - variation: 1
        situation: true
        text: Vas a comprar el chaleco para tu auto y encuentras tres, todos con las mismas bandas reflectantes. ¿Qué color cumple la norma?
        answer: Amarillo
        wrong:
          - text: Naranja
            note: Es común en las faenas, pero no es el exigido a quienes conducen.
          - text: Rojo
            note: El triángulo es rojo, pero el chaleco no.
        explanation: La norma pide un color preciso. El amarillo te hace visible de día, y las bandas, de noche.
      - variation: 2
        situation: true
        text: En una mañana de sol pinchas un neumático en una avenida de Antofagasta. ¿Desde qué momento te exige la norma usar el chaleco?
        answer: Desde que bajo del auto
        wrong:
          - text: Desde que empiezo a trabajar en la rueda
            note: Se exige antes, apenas desciendes del vehículo.
          - text: Desde que oscurece o empeora la visibilidad
            note: La obligación no depende de la luz ni del clima.
        explanation: Nadie espera encontrar a una persona de pie en la calzada. El chaleco se usa a toda hora y en cualquier vía.
      - variation: 3
        text: A Nicolás le regalan un chaleco amarillo con bandas reflectantes de 6 cm de ancho. ¿Le sirve para llevarlo en el auto?
        answer: Sí, superan el mínimo de 5 cm
        wrong:
          - text: Sí, pueden ser de cualquier medida
            note: Hay un ancho mínimo, que es de 50 mm.
          - text: No, deben medir al menos 10 cm
            note: El mínimo exigido es la mitad de eso.
        explanation: De noche lo que se ve son las bandas. Por eso se les exige un ancho de 50 mm o más.
