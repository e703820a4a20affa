id: t5-edades
title: Mayores, niñas y niños
pages:
  - key: mayores-a-pie
    title: Quien necesita más tiempo
    body: |
      Una persona puede ver poco, no oír o caminar con dolor sin que se le note. Hay discapacidades **invisibles**, y **nadie está obligado a mostrarlas** con un bastón o un distintivo. Basta con que sospeches una dificultad para bajar la velocidad y dar tiempo. Y no supongas que te oyeron venir.

      Las calles tampoco están pensadas para las **personas mayores**. Suelen ser anchas, oscuras o con pocos pasos peatonales. Además, con la edad puede costar:

      - Oír un auto en medio del ruido.
      - **Calcular a qué velocidad** viene.
      - Distinguir los **colores del semáforo**.
      - Moverse y reaccionar rápido.
      - Orientarse en un barrio desconocido.

      Para atravesar una calle de 16 metros, una persona mayor puede tardar **4 segundos más** que una joven.

      También puede bajar a la calzada sin fijarse, **detenerse en la mitad o devolverse** cuando parecía que ya llegaba.

      > Que ya haya pasado frente a tu auto no significa que terminó. Espera con calma hasta que suba a la vereda.
  - key: mayores-al-volante
    title: Personas mayores al volante
    body: |
      El auto de adelante lleva un buen rato esperando para entrar a la rotonda, y lo conduce un señor de pelo blanco. Antes de impacientarte, entiende qué le pasa.

      En general, las personas mayores conducen con **mucha experiencia y prudencia**. Pero con los años el cuerpo cambia, y pueden aparecer:

      - Menos fuerza para frenar y menos soltura con el volante.
      - Más dificultad para sostener la atención.
      - Más demora en procesar lo que ven y en reaccionar.

      Por eso su riesgo sube en las **situaciones complejas que exigen una respuesta rápida**, como un cruce con mucho tránsito. En cambio, **cuando hay tiempo suficiente, se desempeñan igual que alguien más joven**.

      Ese tiempo depende en parte de ti. Un bocinazo, un cambio de luces, un gesto para que avance o pegarte a su parachoques lo empujan a decidir apurado, que es justo lo que más le cuesta.

      > La mejor ayuda es no hacer nada: guarda tu distancia y deja que elija su momento.
  - key: como-son-los-ninos
    title: No son adultos en miniatura
    body: |
      Muchos atropellos empiezan igual: una niña o un niño cruza corriendo, de repente. No es mala crianza. Su cuerpo y su mente todavía no están listos para el tránsito.

      - **Son bajos.** Un auto estacionado los tapa por completo.
      - **Ven menos.** Su campo visual es estrecho y atienden a una sola cosa a la vez. La vista termina de desarrollarse recién a los **15 años**.
      - **Calculan mal** la distancia y la velocidad de un vehículo.
      - **Actúan por impulso**, sin pensar en lo que puede pasar.
      - **Todo es juego**, también la calle.

      ![Un niño corre tras una pelota. El auto estacionado a su lado es más alto que él](c5-nino-tapado)

      Recién **entre los 9 y los 12 años** empiezan a moverse con seguridad en el tránsito. Antes de eso, aunque se sepan las reglas y miren hacia tu lado, no puedes contar con que te hayan notado ni con que vayan a esperar.

      > Como ellos no pueden hacerse cargo, evitar el siniestro es **tu responsabilidad**.
  - key: donde-hay-ninos
    title: Dónde esperar a un niño
    body: |
      Ve despacio y **en condiciones de detenerte**:

      - En barrios donde se juega en la calle o en la vereda.
      - Cerca de colegios, sobre todo **a la entrada y a la salida** de clases, cuando la máxima es 30 km/h.
      - Al pasar un **transporte escolar detenido**.
      - Si ves niños bajando de un auto por el lado de la calzada.
      - Junto a un **carro de helados o golosinas**: les interesa mucho más que tu auto.

      Tres señales te ayudan. Dos escolares caminando advierten una **zona de escuela**.

      ![Señal de zona de escuela: rombo con dos escolares](sign-PO-9)

      Una figura tras una pelota advierte que hay **niños jugando**, como junto a una plaza. No depende del horario de clases.

      ![Señal de niños jugando: rombo con una figura y una pelota](sign-PO-10)

      La tercera no es una advertencia, sino una **orden**. Ante el disco **PARE NIÑOS** debes detenerte para que crucen, aunque todavía no veas a ninguno en la calzada.

      ![Disco blanco de borde rojo con las palabras PARE NIÑOS](sign-RPI-3)
concepts:
  - id: c5-discapacidad-invisible
    title: Peatones con discapacidad
    rule: Una discapacidad puede no notarse y nadie está obligado a mostrarla. Si sospechas una dificultad, baja la velocidad, da tiempo y no supongas que te oyen.
    source: p. 69
    page: mayores-a-pie
    questions:
      - variation: 1
        text: ¿Qué debe llevar un peatón con baja visión o sordera para que quienes conducen lo reconozcan?
        answer: Nada, porque no tiene el deber de mostrarlo
        wrong:
          - text: Un bastón o un distintivo a la vista
            note: Puede usarlos si quiere, pero no es una obligación.
          - text: Una prenda reflectante, si va sin compañía
            note: No se le exige ninguna prenda que lo identifique.
        explanation: Muchas discapacidades son invisibles. Cualquier peatón podría no verte o no oírte, aunque nada lo indique.
      - variation: 2
        situation: true
        text: En un pasaje, un hombre camina por la calzada dándote la espalda. Tu motor se oye claramente, pero él no se aparta. ¿Qué haces?
        answer: Esperas a distancia hasta que te vea o se aparte
        wrong:
          - text: Das un toque corto de bocina y pasas despacio por su lado
            note: Si no oye tu motor, quizá tampoco oiga la bocina, y podría moverse hacia ti.
          - text: Te acercas de a poco hasta que te sienta y se aparte
            note: Si no oye, acercarte solo aumenta el peligro.
        explanation: Una dificultad auditiva no se ve. Mantén la distancia y dale tiempo hasta que note tu presencia.
      - variation: 3
        situation: true
        text: Una mujer joven, sin bastón ni distintivo, tantea con el pie el borde de la vereda. No sabes si tiene algún impedimento. ¿Debes bajar ya la velocidad?
        answer: Sí, basta con que lo sospeches
        wrong:
          - text: No, basta con vigilarla y llevar el pie sobre el freno
            note: Si empiezas a frenar cuando baja a la calzada, puede faltarte distancia.
          - text: Sí, siempre que esté frente a un paso peatonal
            note: La sospecha de un impedimento obliga a ir más lento en cualquier lugar.
        explanation: No necesitas confirmar que alguien tiene un impedimento. La duda ya es motivo para ir más lento.
  - id: c5-peaton-mayor
    title: Personas mayores a pie
    rule: Una persona mayor tarda más en cruzar, puede calcular mal tu velocidad y puede detenerse o devolverse. Dale tiempo.
    source: p. 69
    page: mayores-a-pie
    questions:
      - variation: 1
        situation: true
        text: Paraste para que cruce una señora mayor. Ya pasó frente a tu auto, pero aún no llega a la vereda. ¿Por qué conviene seguir esperando?
        answer: Porque podría devolverse
        wrong:
          - text: Porque debes protegerla de los autos de atrás
            note: No se trata de hacer de barrera; el riesgo es que ella vuelva a quedar frente a ti.
          - text: Porque debe indicarte que sigas
            note: No tiene que darte ninguna señal; basta con que termine de cruzar.
        explanation: Una persona mayor puede dudar, detenerse o regresar antes de alcanzar la vereda. El cruce termina cuando sube a ella.
      - variation: 2
        text: Una persona joven y una mayor empiezan a cruzar juntas una calle de 16 metros. ¿Cuánto más puede tardar la mayor?
        answer: Unos 4 segundos
        wrong:
          - text: Cerca de 1 segundo
            note: La diferencia es bastante mayor; con ese cálculo llegarías cuando aún está en la calzada.
          - text: Unos 20 segundos
            note: Es mucho más que la diferencia habitual para ese ancho.
        explanation: Cuatro segundos parecen poco, pero un auto a 50 km/h recorre en ellos más de 50 metros. No calcules su cruce con tu propio paso.
      - variation: 3
        situation: true
        text: Un hombre de unos 80 años ve venir tu auto y aun así empieza a cruzar, con muy poco margen. ¿Qué dificultad propia de su edad lo explica?
        answer: Le cuesta estimar qué tan rápido te acercas
        wrong:
          - text: Le cuesta recordar quién tiene la preferencia
            note: El problema típico no es olvidar las normas, sino apreciar mal la velocidad.
          - text: Le cuesta contener sus impulsos
            note: Actuar por impulso es característico de niñas y niños.
        explanation: Que una persona mayor te haya visto no asegura que calcule bien cuánto tardarás en llegar. El margen tienes que ponerlo tú.
  - id: c5-conductor-mayor
    title: Personas mayores al volante
    rule: Quienes conducen a edad avanzada suelen ser prudentes, pero corren más riesgo cuando hay que responder rápido. Dales tiempo y no los presiones.
    source: pp. 69-70
    page: mayores-al-volante
    questions:
      - variation: 1
        situation: true
        text: Tu abuelo, de 78 años, sigue manejando. ¿En cuál de estas situaciones su edad aumenta más el riesgo de un siniestro?
        answer: Al virar a la izquierda en un cruce concurrido
        wrong:
          - text: Al estacionar marcha atrás en un espacio estrecho
            note: Ahí puede tomarse el tiempo que quiera, y con tiempo rinde como alguien más joven.
          - text: Al subir una cuesta larga detrás de un camión lento
            note: No le exige procesar muchas cosas a la vez ni decidir rápido.
        explanation: Con la edad se procesa más lento la información. El riesgo aparece cuando pasan muchas cosas y hay que responder de inmediato.
      - variation: 2
        situation: true
        text: Delante de ti, una conductora mayor deja pasar varias oportunidades de entrar a una rotonda. ¿Cómo la ayudas?
        answer: Te quedas atrás sin darle ningún aviso
        wrong:
          - text: Le haces una seña amable cuando sea seguro entrar
            note: Aunque sea amable, la empuja a actuar con tu cálculo y no con el suyo.
          - text: Te pones a su lado y entran juntos
            note: Le tapas la vista y le sumas otro vehículo que vigilar.
        explanation: Con tiempo suficiente, decide tan bien como cualquiera. Toda presión le quita justamente ese tiempo.
      - variation: 3
        text: Cuando hay tiempo de sobra para reaccionar, ¿cómo se desempeña al volante una persona mayor frente a una más joven?
        answer: Tiene las mismas dificultades que ella
        wrong:
          - text: Comete bastantes más errores que ella
            note: La desventaja aparece con el apuro; con tiempo, desaparece.
          - text: Se arriesga bastante más que ella
            note: En general, las personas mayores conducen con prudencia.
        explanation: Lo que la edad quita es rapidez, no criterio. Por eso darles tiempo elimina buena parte del riesgo.
  - id: c5-desarrollo-infantil
    title: Cómo perciben niñas y niños
    rule: Niñas y niños son impulsivos, ven menos y calculan mal. Empiezan a actuar con seguridad entre los 9 y los 12 años, y su vista madura a los 15.
    source: p. 70
    page: como-son-los-ninos
    questions:
      - variation: 1
        situation: true
        text: Tu hermana quiere saber cuándo su hijo empezará a moverse con seguridad en el tránsito. ¿Qué edad le indicas?
        answer: Entre los 9 y los 12 años
        wrong:
          - text: Entre los 4 y los 5 años
            note: A esa edad todo es juego y no perciben el peligro.
          - text: Entre los 6 y los 8 años
            note: Ya pueden saberse las reglas, pero todavía actúan por impulso y calculan mal.
        explanation: Antes de los 9 años les cuesta juzgar distancias y frenar sus impulsos. Ir al colegio no los vuelve peatones seguros.
      - variation: 2
        situation: true
        text: Una niña de 7 años, en la vereda, mira a su perro que está al otro lado de la calle. Tú te acercas por su costado. ¿Cómo es su campo visual?
        answer: Menor que el tuyo, y capta una cosa a la vez
        wrong:
          - text: Igual al tuyo, aunque desde menor altura
            note: Además de ser más baja, tiene un campo visual más estrecho que el de un adulto.
          - text: Mayor que el tuyo, y por eso se distrae con todo
            note: Es al revés; su vista aún no termina de desarrollarse.
        explanation: Su campo visual es limitado y toda su atención está en el perro. Puede cruzar corriendo sin saber que vienes.
      - variation: 3
        text: ¿A qué edad termina de desarrollarse la vista de una persona?
        answer: A los 15 años
        wrong:
          - text: A los 10 años
            note: A esa edad recién empiezan a actuar con seguridad, y su vista sigue madurando.
          - text: A los 5 años
            note: A los 5 su campo visual todavía es muy limitado.
        explanation: Incluso un escolar de 12 o 13 años puede no captar un auto que un adulto sí vería.
  - id: c5-lugares-con-ninos
    title: Situaciones con niñas y niños
    rule: Prepárate para detenerte cerca de colegios, transportes escolares detenidos, carros de golosinas y niños que juegan o bajan de un auto.
    source: p. 70
    page: donde-hay-ninos
    questions:
      - variation: 1
        situation: true
        text: Un furgón escolar está detenido junto a la vereda, en tu mismo sentido. No ves niños en la calzada. ¿Cómo actúas?
        answer: Lo pasas despacio, en condiciones de parar
        wrong:
          - text: Esperas detrás, porque está prohibido pasarlo
            note: Esa regla es de otros países; en Chile reduces la velocidad y paras si hace falta.
          - text: Lo pasas a tu ritmo, a un metro y medio
            note: La distancia lateral no basta si un niño sale corriendo a cruzar.
        explanation: Puede haber niñas y niños subiendo o bajando, tapados por el furgón. Tu velocidad debe permitirte una detención inmediata.
      - variation: 2
        situation: true
        text: Un carro de helados se instala a tu derecha en una calle de barrio. ¿Quién tiene más probabilidad de cruzarse frente a ti?
        picture: c5-carro-de-helados
        alt: Un carro de helados en la vereda derecha. El niño 1 hace fila junto a él, la niña 2 lo mira desde la vereda opuesta y el niño 3 camina hacia él por su misma vereda
        answer: La niña 2
        wrong:
          - text: El niño 1
            note: Hay que vigilarlo, pero ya está donde quiere estar.
          - text: El niño 3
            note: Puede llegar al carro sin bajar de su vereda.
        explanation: Entre ella y los helados está tu pista, y el carro le interesa más que el tránsito. Mira también la vereda de enfrente.
      - variation: 3
        text: ¿En qué momento del día exige más cuidado pasar frente a un colegio?
        answer: Cuando empieza y cuando termina la jornada
        wrong:
          - text: Durante los recreos y la hora de colación
            note: En esos momentos los estudiantes suelen estar dentro del recinto.
          - text: Mientras los estudiantes están en clases
            note: El cuidado se mantiene, pero a esa hora hay pocos niños en la calle.
        explanation: A la entrada y a la salida se juntan niños apurados, furgones y autos detenidos que los tapan.
  - id: c5-senales-de-ninos
    title: Señales sobre niñas y niños
    rule: Los rombos de zona de escuela y de niños jugando advierten que pueden aparecer niños. El disco PARE NIÑOS obliga a detenerse.
    source: pp. 150, 155
    page: donde-hay-ninos
    questions:
      - variation: 1
        situation: true
        text: Recorres por primera vez un barrio de Copiapó y te topas con esta señal. ¿Qué hay cerca?
        picture: sign-PO-9
        alt: Rombo con dos figuras que caminan juntas
        answer: Un establecimiento educacional
        wrong:
          - text: Una plaza con juegos infantiles
            note: Eso se advierte con una figura que corre tras una pelota.
          - text: Un paseo peatonal
            note: La presencia de peatones en general se advierte con una sola persona caminando.
        explanation: Las dos figuras son escolares y anuncian una zona de escuela. Ve despacio, sobre todo a la entrada y a la salida de clases.
      - variation: 2
        situation: true
        text: Pasas junto a esta señal en un barrio de Talca. ¿Qué te advierte?
        picture: sign-PO-10
        alt: Rombo con una figura y una pelota
        answer: Que hay un lugar de juegos y puede salir un niño
        wrong:
          - text: Que hay un colegio y pueden cruzar escolares
            note: La zona de escuela se anuncia con dos escolares caminando.
          - text: Que hay un estadio y puede salir mucho público
            note: La figura con la pelota representa a un niño que juega, no un recinto deportivo.
        explanation: Es la señal de niños jugando, y vale cualquier día. Quien persigue una pelota no mira el tránsito.
      - variation: 3
        situation: true
        text: Frente a una escuela, la persona a cargo del cruce levanta este disco hacia ti. Los escolares siguen en la vereda. ¿Qué valor tiene la señal?
        picture: sign-RPI-3
        alt: Disco blanco de borde rojo con las palabras PARE y NIÑOS, separadas por una barra negra
        answer: Es una orden de detención desde que te la muestran
        wrong:
          - text: Es una advertencia, y conviene parar por prudencia
            note: Las advertencias son rombos; este disco es reglamentario y desobedecerlo es una infracción.
          - text: Es una orden desde que un niño pisa la calzada
            note: Rige desde que te muestran el disco, justamente para que puedan bajar.
        explanation: PARE NIÑOS es una señal reglamentaria. Primero se detienen los vehículos y después cruzan los escolares.
