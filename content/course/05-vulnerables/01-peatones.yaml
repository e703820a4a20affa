id: t5-peatones
title: Peatones
pages:
  - key: incertidumbre
    title: Sin carrocería y sin intermitentes
    body: |
      A ti te protegen una carrocería y un cinturón. Los **usuarios vulnerables** ponen el cuerpo: son los peatones, en especial niñas, niños y personas mayores, y también ciclistas y motociclistas. Con sus pasajeros, suman **casi la mitad** de las muertes de tránsito del mundo.

      En Chile, los atropellos son cerca del 15% de los siniestros, pero causan cerca del 28% de las muertes.

      Un auto sigue su pista y avisa antes de virar. Una persona puede parar, girar o bajar de la vereda en un solo paso. El espacio que la rodea, y hacia el que podría moverse de improviso, es su **zona de incertidumbre**.

      ![Un peatón en la vereda, rodeado por un círculo que alcanza la pista por la que viene un auto](c5-incertidumbre)

      Cuenta con sus faltas más comunes: **bajar de sorpresa a la calzada** y **cruzar donde o cuando no corresponde**, sin usar el paso o la pasarela, o con luz roja.

      Quien mira el celular puede no verte, y quien lleva audífonos puede no oír tu motor ni tu bocina.

      > No esperes a que el peatón baje a la calle. Anticípate: quita velocidad mientras todavía está en la vereda.
  - key: ocultos
    title: El peatón que no ves
    body: |
      Vas por la pista izquierda y, en la derecha, un vehículo está detenido justo antes de un paso de cebra. No ves a nadie. Pregúntate por qué paró: puede estar tapando a alguien que **ya empezó a cruzar**.

      ![Un camión detenido ante un paso de cebra tapa a un peatón. Tu auto se acerca por la pista de al lado](c5-cebra-peaton-oculto)

      Esa persona camina confiada, porque ya le cedieron el paso, y aparecerá de golpe en tu pista. **Baja la velocidad y prepárate para detenerte.** Cambiar de pista o tocar la bocina no resuelve nada.

      El mismo peligro se repite en otros dos lugares:

      - **Un bus en su paradero.** Puede salir gente **por delante o por detrás**, y alguien puede atravesar la calle **corriendo para alcanzarlo**. Pasa despacio, aunque tu pista esté libre.
      - **Una fila de autos estacionados.** Entre dos de ellos puede asomar una persona, y lo probable es que **no te haya visto**.

      > Lo que te tapa a ti la vista también se la tapa al peatón.
  - key: donde-hay-gente
    title: Donde hay gente, despacio
    body: |
      Hay lugares en que debes ir a baja velocidad aunque ningún letrero lo pida y nadie esté cruzando todavía:

      - Calles comerciales concurridas.
      - Barrios residenciales y alrededores de colegios.
      - Pueblos pequeños que atraviesa el camino.
      - Junto a carros de venta y tiendas móviles.

      Si ves a alguien que parece **ebrio**, reduce la velocidad y déjalo pasar, aunque la preferencia sea tuya. No cuentes con que reaccione a un aviso.

      Dos señales de advertencia se parecen mucho. Una persona caminando sola anuncia una **zona de peatones**: puede haber gente en la vía a lo largo de todo el tramo.

      ![Señal de zona de peatones: rombo con una persona caminando](sign-PO-7)

      Si la persona camina sobre franjas, la señal indica la **proximidad de un paso de cebra**: más adelante hay un punto de cruce, y quizá tengas que detenerte en él.

      ![Señal de proximidad de paso de cebra: rombo con una persona sobre franjas](sign-PO-8)

      Ninguna de las dos te cierra el paso ni te ordena parar junto a ella. Te avisan a tiempo.
  - key: reglas-del-peaton
    title: Cuando el peatón eres tú
    body: |
      Al bajarte del auto pasas a ser peatón, y la Ley de Tránsito también tiene reglas para ti.

      ### Si no hay vereda

      Camina por la **berma o el borde izquierdo**, de frente a los vehículos que vienen. Así los ves acercarse y alcanzas a apartarte. Es el lado contrario al que usas cuando conduces, y vale de día y de noche.

      ![Un peatón camina por la berma de su lado izquierdo, de frente a un auto](c5-berma-correcta)

      Por eso, al volante, quien camina correctamente junto a tu pista viene **hacia ti**.

      ### Al cruzar

      - Usa los **pasos para peatones**.
      - No atravieses un cruce **en diagonal**: pasa una calle y después la otra.
      - No bajes de repente a la calzada.

      Si empezaste a cruzar cuando te correspondía y el semáforo cambia, **tienes derecho a terminar**. No debes devolverte ni quedarte en medio de la calle.

      > Al volante, recuérdalo al revés: tu luz verde no te autoriza a partir mientras alguien termina de cruzar.
concepts:
  - id: c5-quienes-son
    title: Quiénes son vulnerables
    rule: Peatones, ciclistas y motociclistas son usuarios vulnerables. Sin una carrocería que los proteja, sus siniestros son mucho más mortales.
    source: pp. 68, 71
    page: incertidumbre
    questions:
      - variation: 1
        situation: true
        text: Esperas en un semáforo de La Serena junto a otras tres personas. ¿Cuál de ellas es un usuario vulnerable?
        answer: Un motociclista experto, con casco y traje protector
        wrong:
          - text: Una alumna en el auto de una escuela de conductores
            note: Le falta experiencia, pero la protege una carrocería.
          - text: Un pasajero que viaja de pie en una micro
            note: Puede caerse en una frenada, pero va dentro de un vehículo cerrado.
        explanation: Ni la destreza ni el equipo reemplazan a una carrocería. Un motociclista recibe el golpe con el cuerpo, igual que un peatón o un ciclista.
      - variation: 2
        text: En Chile, los atropellos son cerca del 15% de los siniestros. ¿Qué parte de las muertes de tránsito causan?
        answer: Cerca del 28%
        wrong:
          - text: Cerca del 15%
            note: Sería así si un atropello fuera tan grave como cualquier otro siniestro, pero es peor.
          - text: Cerca del 60%
            note: Pesan mucho, pero no son la mayoría de las muertes.
        explanation: Los atropellos pesan en las muertes casi el doble que en los siniestros, porque al peatón nada lo protege del golpe.
      - variation: 3
        situation: true
        text: Un amigo cree que en el tránsito muere casi pura gente que va en auto. ¿Qué parte de las víctimas fatales del mundo iba a pie, en bicicleta o en moto?
        answer: Casi la mitad
        wrong:
          - text: Casi un quinto
            note: Son muchas más; se acercan a una de cada dos víctimas.
          - text: Casi un décimo
            note: Esa cifra le daría la razón a tu amigo, y la real es unas cinco veces mayor.
        explanation: Los usuarios vulnerables y sus pasajeros suman cerca de la mitad de las muertes. Cuidarlos es una parte enorme de conducir bien.
  - id: c5-zona-incertidumbre
    title: Zona de incertidumbre
    rule: Un peatón puede moverse de improviso en el espacio que lo rodea, más aún si va distraído. Anticípate a sus errores.
    source: p. 68
    page: incertidumbre
    questions:
      - variation: 1
        text: ¿Qué es la «zona de incertidumbre» de un peatón?
        answer: El espacio a su alrededor, hacia el que podría moverse
        wrong:
          - text: El sector junto al auto en que los espejos podrían no mostrarlo
            note: Ese es un punto ciego del vehículo.
          - text: El tramo en que no está claro quién tiene preferencia
            note: No depende de la preferencia; acompaña al peatón dondequiera que esté.
        explanation: Una persona a pie cambia de rumbo en un paso y sin avisar. Por eso debes contar con todo el espacio que la rodea.
      - variation: 2
        situation: true
        text: Una joven con audífonos camina por el borde de la vereda, mirando el celular. Vas a pasar junto a ella. ¿Cómo te anticipas?
        answer: Reduces la velocidad como si fuera a cruzar
        wrong:
          - text: Le das un toque suave de bocina
            note: Con audífonos puede no oírte, y tú llegarías igual de rápido.
          - text: La observas y frenas apenas pise la calzada
            note: Si esperas a que baje, puede faltarte distancia para detenerte.
        explanation: Está aislada del tránsito y a un paso de tu pista. Lo único que depende de ti es llegar a su lado más despacio.
      - variation: 3
        situation: true
        text: En la Ruta 5 ves a un hombre parado en la berma, a pocos metros de una pasarela. ¿Con qué debes contar?
        answer: Con que ignore la pasarela y cometa una infracción
        wrong:
          - text: Con que cruce por abajo usando su preferencia
            note: No tiene preferencia; cruzar sin usar la pasarela es una falta, aunque frecuente.
          - text: Con que cruce por arriba al ver que vienes cerca
            note: No sabes si te vio, y no usar la pasarela es una de las faltas más comunes.
        explanation: Los peatones suelen cruzar por donde no deben y bajar de sorpresa a la calzada. A quien conduce le toca anticipar esa infracción.
  - id: c5-cebra-tapada
    title: Un vehículo ante el paso de cebra
    rule: Si en la pista vecina hay un vehículo detenido antes de un paso de cebra, baja la velocidad y prepárate para detenerte.
    source: p. 68
    page: ocultos
    questions:
      - variation: 1
        situation: true
        text: El camión está detenido y tu pista se ve despejada. ¿Cómo sigues?
        picture: c5-cebra-camion
        alt: Calle de dos pistas en un sentido. Un camión está en la derecha, justo antes de un paso de cebra, y tú vienes por la izquierda
        answer: Mucho más lento, para alcanzar a parar ante el paso
        wrong:
          - text: Cargado a la izquierda, para ver antes a quien cruce
            note: Correrte apenas mejora tu vista, y llegas al paso igual de rápido.
          - text: Al mismo ritmo, listo para frenar si alguien aparece
            note: Si empiezas a frenar cuando aparece, ya no alcanzas a detenerte.
        explanation: El camión puede estar cediendo el paso a alguien que tú todavía no ves. Debes llegar al paso en condiciones de detenerte.
      - variation: 2
        situation: true
        text: En una avenida de Chillán, el colectivo de la pista de al lado para justo antes de un paso de cebra. ¿Qué es lo primero que debes suponer?
        answer: Que alguien ya empezó a cruzar
        wrong:
          - text: Que un pasajero abrirá la puerta
            note: Es posible, pero ante un paso de cebra el peligro principal es un peatón tapado.
          - text: Que va a meterse en tu pista
            note: Si solo vigilas al colectivo, te sorprenderá quien aparezca por delante de él.
        explanation: Un vehículo detenido en ese punto es el aviso de un peatón oculto. Si te equivocas, pierdes unos segundos; si lo ignoras, puedes atropellarlo.
      - variation: 3
        text: Un furgón para ante un paso de cebra. Por la otra pista, Camila sigue a 45 km/h, muy atenta, porque no ve a nadie cruzando. ¿Actúa bien?
        answer: No, tenía que ir en condiciones de detenerse
        wrong:
          - text: Sí, le bastaba con respetar el límite urbano
            note: Cuando vea asomar a alguien tras el furgón, ya no alcanzará a detenerse.
          - text: No, tenía que dejar un metro y medio de separación
            note: Quien cruza recorrerá toda su pista; lo que debe cambiar es su velocidad.
        explanation: La atención no sirve para ver a través de un furgón. Con la vista tapada, no ver a nadie no prueba que el paso esté libre.
  - id: c5-bus-y-estacionados
    title: Buses y autos estacionados
    rule: Baja la velocidad junto a un bus detenido o a vehículos estacionados, porque puede salir un peatón por delante o por detrás.
    source: p. 68
    page: ocultos
    questions:
      - variation: 1
        situation: true
        text: Vas a pasar junto a este bus, detenido en su paradero. ¿Desde qué puntos podría aparecer un peatón en tu pista?
        picture: c5-bus-paradero
        alt: Un bus en su paradero. El punto 1 está detrás del bus; el 2, delante; el 3, en la vereda de enfrente
        answer: Desde cualquiera de los tres
        wrong:
          - text: Solo desde el 2, que queda tapado
            note: También se cruza por detrás del bus, y desde enfrente para alcanzarlo.
          - text: Desde el 1 y el 2, pero no el 3
            note: Desde la vereda de enfrente alguien puede atravesar corriendo para subirse.
        explanation: Quienes se bajan cruzan por ambos extremos del bus, y quien lo va a perder corre hacia él sin mirar. Por eso se pasa despacio.
      - variation: 2
        situation: true
        text: Una micro deja pasajeros en un paradero a mitad de cuadra y tú vienes por la pista izquierda, que está libre. ¿Puedes pasar a su lado?
        answer: Sí, pero a menor velocidad que la que traías
        wrong:
          - text: No, debes esperar a que cierre las puertas
            note: No se exige parar; debes pasar a una velocidad que te permita hacerlo si aparece alguien.
          - text: Sí, a tu ritmo, si dejas un metro y medio
            note: La distancia lateral no basta si alguien sale a cruzar por delante de la micro.
        explanation: La micro tapa a quienes van a cruzar. A baja velocidad alcanzas a detenerte si uno aparece.
      - variation: 3
        situation: true
        text: Avanzas junto a una fila de autos estacionados y ves asomar a un hombre entre dos de ellos. ¿Qué es lo más probable?
        answer: Que todavía no se haya dado cuenta de que vienes
        wrong:
          - text: Que te haya visto y crea que tiene la preferencia
            note: Lo probable es que no te haya visto, porque los autos también le tapan la calle a él.
          - text: Que te haya oído y apure el paso para ganarte
            note: Con el ruido de la calle o con audífonos, tu auto pasa inadvertido.
        explanation: Los vehículos estacionados bloquean la vista en ambos sentidos. Actúa como si fuera a seguir caminando.
  - id: c5-zonas-con-peatones
    title: Lugares con peatones
    rule: Conduce a baja velocidad donde hay o se anuncian peatones, y deja pasar a quien parezca ebrio aunque tengas la preferencia.
    source: pp. 69, 155
    page: donde-hay-gente
    questions:
      - variation: 1
        situation: true
        text: Al llegar a un caserío del valle de Elqui encuentras esta señal. ¿Qué te advierte?
        picture: sign-PO-7
        alt: Rombo amarillo con la figura de una persona caminando
        answer: Que puede haber gente a pie en todo el tramo
        wrong:
          - text: Que unos metros más allá hay un paso de cebra
            note: Esa señal muestra a la persona caminando sobre franjas.
          - text: Que desde ahí solo pueden pasar peatones
            note: Un rombo amarillo advierte de un peligro; no te prohíbe el paso.
        explanation: Es la señal de zona de peatones. No marca un punto de cruce, así que debes ir despacio en todo el sector.
      - variation: 2
        situation: true
        text: Vas por una calle comercial de Osorno y aparece esta señal. ¿Para qué te preparas?
        picture: sign-PO-8
        alt: Rombo amarillo con una persona que camina sobre unas franjas
        answer: Para ceder en un paso de cebra más adelante
        wrong:
          - text: Para detenerte ahí mismo y mirar
            note: Es una advertencia; el lugar donde quizá debas parar viene después.
          - text: Para pasar bajo una pasarela peatonal
            note: Las franjas representan un cruce pintado en la calzada, no uno elevado.
        explanation: Anuncia la proximidad de un paso de cebra. Te da tiempo para llegar despacio y detenerte si alguien cruza.
      - variation: 3
        situation: true
        text: A la salida de una fonda, un hombre que se tambalea amaga con cruzar a mitad de cuadra. La preferencia es tuya. ¿Qué haces?
        answer: Aminoras y le das el paso
        wrong:
          - text: Aminoras y le indicas con las luces que espere
            note: Una persona ebria puede no entender el aviso o reaccionar al revés.
          - text: Aminoras y pasas tú primero
            note: No puedes prever cuándo dará el siguiente paso ni hacia dónde.
        explanation: Sus movimientos son impredecibles. Vale más regalarle la preferencia que arriesgar un atropello.
  - id: c5-caminar-sin-vereda
    title: Caminar donde no hay vereda
    rule: Donde no hay acera, los peatones caminan por la berma o el borde izquierdo, de frente al tránsito.
    source: Ley de Tránsito, art. 162
    page: reglas-del-peaton
    questions:
      - variation: 1
        text: Este camino no tiene veredas. Las flechas muestran hacia dónde va cada persona. ¿Quién camina por el lado correcto?
        picture: c5-berma-dos-peatones
        alt: Ana y Beto caminan hacia el mismo lado. Ana va por la berma de su izquierda y Beto por la de su derecha
        answer: Solo Ana
        wrong:
          - text: Solo Beto
            note: Beto va por su derecha y los autos de ese lado le llegan por la espalda.
          - text: Los dos
            note: No basta con ir por la berma; hay que usar la que enfrenta al tránsito.
        explanation: Ana va por su izquierda, de cara a los vehículos que pasan a su lado. Así los ve venir y puede apartarse.
      - variation: 2
        situation: true
        text: Te quedas sin bencina en un camino rural de doble sentido y debes ir a pie hasta un servicentro. ¿Por dónde caminas?
        answer: Siempre por la berma de tu izquierda
        wrong:
          - text: Por la berma derecha, como los vehículos
            note: Los vehículos van por la derecha, pero a pie quedarías de espaldas a ellos.
          - text: De día por la derecha y de noche por la izquierda
            note: La regla no cambia con la hora; también de día debes verlos venir.
        explanation: Por la izquierda enfrentas a los vehículos que pasan más cerca de ti, y no dependes de que ellos te vean.
      - variation: 3
        situation: true
        text: Manejas por un camino de Chiloé, sin aceras. Una mujer viene caminando hacia ti por la berma de tu lado. ¿Va bien ubicada?
        answer: Sí, porque de ese modo ve acercarse a los vehículos
        wrong:
          - text: No, porque va contra el sentido del tránsito
            note: El sentido de la pista rige para los vehículos; a pie se camina enfrentándolos.
          - text: Sí, porque a pie da lo mismo qué berma se use
            note: No da lo mismo; la ley indica el lado izquierdo de quien camina.
        explanation: Tu derecha es su izquierda. Quien camina correctamente junto a tu pista viene de frente a ti.
  - id: c5-cruce-de-peatones
    title: Cómo cruza un peatón
    rule: El peatón cruza por los pasos, sin diagonales ni carreras sorpresivas. Si empezó a cruzar cuando le correspondía, puede terminar aunque cambie la luz.
    source: Ley de Tránsito, art. 162
    page: reglas-del-peaton
    questions:
      - variation: 1
        situation: true
        text: Te dan luz verde, pero un hombre que bajó a la calzada con su propia luz verde va recién por la mitad. ¿Qué establece la ley?
        answer: Él conserva la preferencia hasta llegar al otro lado
        wrong:
          - text: La preferencia pasa a ser tuya y decides si se la cedes
            note: Esperarlo no queda a tu criterio; el derecho es suyo.
          - text: Él comete una falta, aunque igual debes esperarlo
            note: No comete ninguna falta, porque empezó a cruzar cuando le correspondía.
        explanation: Quien inició el cruce de forma reglamentaria conserva su derecho aunque cambie el semáforo. Tú partes cuando haya pasado.
      - variation: 2
        situation: true
        text: Estacionaste y la farmacia queda en la esquina opuesta de un cruce común, en diagonal. No vienen autos. ¿Cómo debes llegar?
        answer: Cruzando una calle y luego la otra, por sus pasos
        wrong:
          - text: Cruzando en diagonal, por el centro del cruce
            note: Cruzar en diagonal está prohibido y te expone al tránsito de las dos calles a la vez.
          - text: Por la mitad de la cuadra, lejos de los autos que viran
            note: Ahí nadie espera a un peatón; debes usar los pasos.
        explanation: Los pasos para peatones son el lugar donde quienes conducen esperan encontrarte, haya o no tránsito en ese momento.
      - variation: 3
        text: Tres personas atraviesan una avenida con semáforos. ¿Cuál de ellas lo hace conforme a la ley?
        answer: La que partió con verde y llega al otro lado con roja
        wrong:
          - text: La que mira bien a ambos lados y parte con roja
            note: Mirar no autoriza a iniciar el cruce con luz roja.
          - text: La que aprovecha un taco para pasar a mitad de cuadra
            note: Aunque los autos estén detenidos, debe cruzar por el paso para peatones.
        explanation: Lo que cuenta es empezar a cruzar por el lugar y en el momento permitidos. Que la luz cambie a medio camino no es una falta.
