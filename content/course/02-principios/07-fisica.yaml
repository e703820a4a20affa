id: t2-fisica
title: Las leyes físicas
pages:
  - key: energia-y-curvas
    title: El auto quiere seguir derecho
    body: |
      Todo lo que se mueve tiende a seguir en **línea recta**: es la **inercia**. Para doblar, tus neumáticos tienen que vencerla con su fricción contra el pavimento, y esa fricción tiene un límite. Si entras demasiado rápido a una curva, no alcanza y el auto se va **hacia afuera**.

      La fuerza que parece sacarte, llamada **centrífuga**, crece con dos cosas: tu **velocidad** y lo **cerrada** que sea la curva.

      Y la velocidad pesa más de lo que parece. Al **doble** de velocidad, la energía del movimiento es **cuatro veces** mayor. A la mitad, queda en la cuarta parte.

      ![Una curva vista desde arriba: se reduce la velocidad en la recta anterior y se acelera con suavidad a la salida](c2-tomar-curva)

      1. **Mira lejos.** Calcula qué tan cerrada es la curva y busca lo que pueda volverla resbaladiza, como hojas o combustible derramado.
      2. **Reduce antes de entrar**, mientras todavía vas derecho.
      3. **Acelera con suavidad a la salida.**
  - key: detencion
    title: Nadie se detiene al instante
    body: |
      Desde que aparece un peligro hasta que tu auto queda quieto hay dos tramos. Su suma es la **distancia de detención**.

      ![La distancia de detención se compone de un tramo de reacción y otro de frenado](c2-distancia-detencion)

      El primero es la **distancia de reacción**: lo que avanzas antes de alcanzar a pisar el freno. En ese tramo el auto sigue **a la misma velocidad**. Depende de qué tan rápido vas y de cuánto tardas en reaccionar, no de los frenos ni del pavimento. Lo normal es tardar **un segundo**, y la experiencia ayuda a acortarlo.

      Un segundo parece nada, pero a 36 km/h son 10 metros, y a 72 km/h, 20: al doble de velocidad, el doble de metros.

      ### Un cálculo rápido

      Quítale la última cifra a tu velocidad y **multiplica por 3**.

      | Velocidad | Cálculo | Reacción |
      | --- | --- | --- |
      | 30 km/h | 3 × 3 | 9 m |
      | 50 km/h | 5 × 3 | 15 m |
      | 90 km/h | 9 × 3 | 27 m |
      | 110 km/h | 11 × 3 | 33 m |

      Recién entonces empieza el segundo tramo, la **distancia de frenado**.
  - key: frenado
    title: Doble velocidad, cuatro frenadas
    body: |
      La **distancia de frenado** va desde que pisas el pedal hasta que el auto se detiene por completo. Depende de:

      - La velocidad.
      - El estado de la calzada y su pendiente.
      - El estado de los frenos y de los neumáticos.
      - Tu forma de frenar.

      La que más engaña es la velocidad, porque la frenada crece **al cuadrado**. Al **doble** de velocidad necesitas **4 veces** más metros. Al **triple**, **9 veces** más.

      ![Tres barras: si a 30 km/h la frenada mide un tramo, a 60 km/h mide cuatro y a 90 km/h, nueve](c2-frenado-al-cuadrado)

      Imagina un auto que a 30 km/h frena en 5 metros. A 60 km/h no necesitará 10, sino 20. Y a 90 km/h, 45. A todo eso todavía hay que sumarle la distancia de reacción.

      Con el asfalto **mojado**, la frenada se alarga mucho más, porque los neumáticos se agarran menos. El tramo de reacción, en cambio, mide lo mismo que en seco: mientras no pises el freno, el pavimento no influye.
  - key: bajadas
    title: Cuesta abajo
    body: |
      Si alguna vez bajaste un cerro en bicicleta, ya conoces la **fuerza de gravedad**: ganas velocidad sin hacer nada y frenar cuesta más. Con un auto pasa lo mismo, pero con mucho más peso.

      ![Señal amarilla que advierte una pendiente fuerte de bajada](sign-PG-7a)

      En una bajada larga, ir todo el rato con el pie en el pedal **calienta los frenos**, y unos frenos recalentados responden peor. La solución es repartir el trabajo: pon una **marcha baja** y deja que el **motor retenga** el auto. Mientras más baja la marcha, más retiene. El pedal queda para cuando de verdad lo necesites.

      Cuando veas la señal de pendiente fuerte, tómate tu tiempo y elige la marcha antes de agarrar vuelo.

      > **Nunca bajes desenganchado**, es decir, en neutro o con el embrague pisado. El motor deja de retener y pierdes el control del vehículo.
  - key: peso-y-traccion
    title: No todos los autos responden igual
    body: |
      Antes de manejar un auto que no conoces, averigua tres cosas: qué frenos tiene, dónde lleva el peso y cuáles son sus ruedas de tracción.

      ### El peso

      El **centro de gravedad** es el punto donde se concentra el peso. Un auto con motor delantero suele ser más pesado de punta y tiende a **girar menos** de lo que le pides.

      Si le pones una **carga pesada atrás**, ese punto se corre y pasa lo contrario: **gira más** de lo esperado. Si además pierde agarre, puede dar media vuelta y seguir con la cola por delante. La presión de los neumáticos también influye en cuánto gira.

      ### La tracción

      - **Delantera.** Si aceleras más de lo que el suelo aguanta, las ruedas patinan y el auto no dobla. **Deja de acelerar** y retoma la trayectoria.
      - **Trasera.** Al perder agarre, el auto da **coletazos**. Gira el volante hacia la trayectoria que quieres seguir.
      - **En las cuatro ruedas.** Avanza bastante mejor en superficies difíciles. En todo lo demás, como al frenar, **se comporta igual** que cualquier auto.
concepts:
  - id: c2-energia-movimiento
    title: Energía del movimiento
    rule: Al duplicar la velocidad, la energía del movimiento se multiplica por cuatro.
    source: p. 23
    page: energia-y-curvas
    questions:
      - variation: 1
        situation: true
        text: Sales de la ciudad y pasas de 50 a 100 km/h. ¿Qué ocurre con la energía de movimiento de tu auto?
        answer: Se multiplica por 4
        wrong:
          - text: Se multiplica por 2
            note: La que se duplica es la velocidad, y la energía crece mucho más.
          - text: Se multiplica por 3
            note: El 3 se usa para estimar la distancia de reacción, no la energía.
        explanation: La energía crece con el cuadrado de la velocidad. Por eso a 100 km/h cuesta tanto más doblar o detenerse.
      - variation: 2
        situation: true
        text: Antes de una curva cerrada bajas de 80 a 40 km/h. ¿Con cuánta de la energía que traías entras a la curva?
        answer: Con la cuarta parte
        wrong:
          - text: Con la mitad
            note: La velocidad baja a la mitad, pero la energía baja más.
          - text: Con tres cuartas partes
            note: Tres cuartas partes es lo que pierdes, no lo que te queda.
        explanation: Si al doble de velocidad hay cuatro veces más energía, a la mitad queda un cuarto. Reducir rinde más de lo que parece.
      - variation: 3
        text: Un auto circula a 30 km/h. ¿A qué velocidad tendría cuatro veces más energía de movimiento?
        answer: A 60 km/h
        wrong:
          - text: A 90 km/h
            note: Al triple de velocidad, la energía ya es nueve veces mayor.
          - text: A 120 km/h
            note: No hace falta cuadruplicar la velocidad, porque la energía crece más rápido que ella.
        explanation: Basta duplicar la velocidad para que la energía se cuadruplique.
  - id: c2-curvas
    title: Inercia en las curvas
    rule: En una curva el auto tiende a seguir recto, más cuanto más rápido va y más cerrada es. Reduce antes de entrar y acelera suave al salir.
    source: p. 23
    page: energia-y-curvas
    questions:
      - variation: 1
        situation: true
        text: Te acercas a esta curva más rápido de lo que conviene para tomarla. ¿En qué punto reduces la velocidad?
        picture: c2-puntos-curva
        alt: Una curva vista desde arriba; el punto A está en la recta anterior, el B donde el camino ya empezó a doblar y el C pasada la mitad
        answer: En el punto A
        wrong:
          - text: En el punto B
            note: Ahí los neumáticos ya necesitan su agarre para doblar.
          - text: Entre los puntos B y C
            note: Habrías entrado con exceso de velocidad y frenarías en lo más exigente.
        explanation: La velocidad se ajusta en la recta, antes de que empiece la curva. Así toda la fricción queda disponible para doblar.
      - variation: 2
        text: ¿De qué depende la intensidad de la fuerza que tiende a sacar a tu auto de una curva?
        answer: De la velocidad y de lo cerrada que sea
        wrong:
          - text: De la velocidad y de lo larga que sea
            note: Lo que importa es el radio de la curva, no su largo.
          - text: Del tipo de tracción y del ancho de la pista
            note: Ni la tracción ni el ancho de la pista determinan esa fuerza.
        explanation: La fuerza centrífuga aumenta al ir más rápido y al doblar más cerrado. De las dos cosas, tú eliges la velocidad.
      - variation: 3
        situation: true
        text: Tomas demasiado rápido una curva a la derecha, en un camino de doble sentido, y los neumáticos pierden agarre. ¿Hacia dónde tiende a irse el auto?
        answer: Hacia la pista del sentido contrario
        wrong:
          - text: Hacia la berma de tu derecha
            note: Ese es el interior de la curva, y la inercia te lleva al exterior.
          - text: Hacia donde apunte el volante
            note: Sin fricción suficiente, el auto deja de obedecer al volante.
        explanation: Por inercia, el auto sigue derecho mientras el camino dobla. En una curva a la derecha, eso lo lleva a la pista contraria.
  - id: c2-distancia-detencion
    title: Distancia de detención
    rule: La distancia de detención es la suma de la distancia de reacción, en la que el auto aún no pierde velocidad, y la de frenado.
    source: pp. 23-24
    page: detencion
    questions:
      - variation: 1
        text: ¿Cómo se llama la distancia marcada con el signo de interrogación?
        picture: c2-tramo-incognito
        alt: Un auto en tres momentos, al ver el peligro, al pisar el freno y ya quieto; la marca abarca desde el primero hasta el último
        answer: Distancia de detención
        wrong:
          - text: Distancia de frenado
            note: La de frenado empieza recién cuando pisas el pedal.
          - text: Distancia de reacción
            note: La de reacción termina cuando pisas el pedal.
          - text: Distancia de seguimiento
            note: Esa es la separación que dejas con el vehículo de adelante.
        explanation: La detención abarca todo el recorrido, desde que aparece el peligro hasta que el auto queda quieto.
      - variation: 2
        situation: true
        text: Ves caer una rama 30 m delante de ti. A tu velocidad, la distancia de reacción es de 18 m y la de frenado, de 20 m. ¿Alcanzas a detenerte?
        answer: No, me faltan 8 m
        wrong:
          - text: Sí, me sobran 10 m
            note: Contaste la frenada y olvidaste lo que avanzas antes de pisar el freno.
          - text: Sí, me sobran 12 m
            note: Contaste la reacción, pero ahí la frenada recién comienza.
        explanation: Los dos tramos van uno después del otro, así que se suman. Necesitas 38 m y tienes 30.
      - variation: 3
        situation: true
        text: Una pelota cruza la calle delante de ti. ¿Qué hace tu auto durante el primer tramo de su distancia de detención?
        answer: Avanza a la misma velocidad que traía
        wrong:
          - text: Pierde la mayor parte de su velocidad
            note: La velocidad se pierde en el segundo tramo, el de frenado.
          - text: Patina hasta que los neumáticos se agarran
            note: En ese tramo todavía no has pisado el freno.
        explanation: El primer tramo es el de reacción. Mientras percibes el peligro y mueves el pie, nada frena al auto.
  - id: c2-distancia-reaccion
    title: Distancia de reacción
    rule: La distancia de reacción depende de tu velocidad y de tu tiempo de reacción, cerca de un segundo. Se estima multiplicando por 3 las decenas de la velocidad.
    source: pp. 23-24
    page: detencion
    questions:
      - variation: 1
        situation: true
        text: Vas a 70 km/h y el auto de adelante frena de golpe. Con una reacción normal, ¿cuánto avanzas, más o menos, antes de pisar el freno?
        answer: 21 m
        wrong:
          - text: 7 m
            note: Falta multiplicar por 3 la primera cifra de la velocidad.
          - text: 14 m
            note: La primera cifra se multiplica por 3, no por 2.
        explanation: En el segundo que tardas en reaccionar recorres unos 7 × 3 = 21 metros.
      - variation: 2
        situation: true
        text: A 36 km/h recorres 10 m mientras reaccionas. Con la misma atención y a 72 km/h, ¿cuántos metros recorres?
        answer: 20 m
        wrong:
          - text: 10 m
            note: El tiempo de reacción es el mismo, pero en ese tiempo avanzas más.
          - text: 40 m
            note: La que se cuadruplica es la distancia de frenado.
        explanation: La distancia de reacción crece en la misma proporción que la velocidad. Al doble de velocidad, el doble de metros.
      - variation: 3
        text: ¿Cuál de estos cambios acorta tu distancia de reacción?
        answer: Ganar experiencia al volante
        wrong:
          - text: Poner neumáticos nuevos
            note: Los neumáticos influyen en la distancia de frenado.
          - text: Renovar las pastillas de freno
            note: Los frenos actúan cuando la reacción ya terminó.
        explanation: Este tramo depende de la velocidad y de la persona, no del estado del auto. Con experiencia se reacciona antes.
  - id: c2-distancia-frenado
    title: Distancia de frenado
    rule: La distancia de frenado crece con el cuadrado de la velocidad. También depende de la calzada, la pendiente, los frenos, los neumáticos y la forma de frenar.
    source: p. 24
    page: frenado
    questions:
      - variation: 1
        situation: true
        text: La figura muestra tu distancia de frenado a una velocidad. ¿Cuánto medirá a la otra, en el mismo pavimento?
        picture: c2-frenado-incognito
        alt: A 40 km/h la frenada mide 9 metros; a 80 km/h hay un signo de interrogación
        answer: 36 m
        wrong:
          - text: 18 m
            note: La frenada no crece en proporción a la velocidad, sino al cuadrado.
          - text: 24 m
            note: Esa es la distancia de reacción estimada a 80 km/h.
          - text: 81 m
            note: Lo que se eleva al cuadrado es el aumento de velocidad, no los metros.
        explanation: Al doble de velocidad, la frenada es cuatro veces más larga, y 9 × 4 son 36 metros.
      - variation: 2
        text: Si triplicas tu velocidad, ¿cuántas veces más larga será la distancia de frenado?
        answer: 9 veces
        wrong:
          - text: 3 veces
            note: La que se triplica es la distancia de reacción.
          - text: 6 veces
            note: El 3 se multiplica por sí mismo, no por 2.
          - text: 12 veces
            note: El factor 4 corresponde a duplicar la velocidad y no se combina con el 3.
        explanation: La distancia de frenado crece al cuadrado, y 3 × 3 es 9.
      - variation: 3
        situation: true
        text: Haces tu ruta de todos los días, a la misma velocidad y con la misma atención, pero hoy el asfalto está mojado. ¿Qué distancia se alarga?
        answer: La de frenado, pero no la de reacción
        wrong:
          - text: La de reacción, pero no la de frenado
            note: El agua afecta el agarre, que cuenta desde que pisas el freno.
          - text: La de reacción y la de frenado por igual
            note: La de reacción depende de ti y de la velocidad, no del pavimento.
        explanation: En mojado los neumáticos se agarran menos y la frenada se alarga. Lo que avanzas antes de pisar el pedal no cambia.
  - id: c2-bajadas
    title: Pendientes pronunciadas
    rule: Baja las pendientes fuertes en una marcha baja, para que el motor frene y no se calienten los frenos. Nunca desenganches el motor.
    source: p. 25
    page: bajadas
    questions:
      - variation: 1
        situation: true
        text: Empiezas a bajar la cuesta La Dormida, larga y empinada. ¿Cómo controlas la velocidad?
        answer: Con una marcha baja, usando poco el freno
        wrong:
          - text: Con una marcha alta, frenando suave todo el rato
            note: Aunque sea suave, una frenada continua recalienta los frenos.
          - text: Con el embrague pisado, frenando a ratos
            note: Así desconectas el motor, que deja de retener el auto.
        explanation: En una marcha baja, el motor retiene el auto y los frenos se mantienen fríos para cuando los necesites.
      - variation: 2
        situation: true
        text: Para ahorrar bencina, Óscar baja una pendiente en neutro, con el motor encendido y sin pasar el límite de velocidad. ¿Cómo lo evalúas?
        answer: Mal, porque sin el motor enganchado pierde control
        wrong:
          - text: Mal, porque en neutro deja de actuar el servofreno
            note: El servofreno sigue actuando mientras el motor esté encendido.
          - text: Bien, porque con el motor encendido los frenos bastan
            note: Sin la retención del motor, los frenos cargan con todo y se calientan.
        explanation: En neutro, nada más que los frenos se opone a la gravedad. El motor no debe desengancharse en una bajada.
      - variation: 3
        text: ¿Qué problema evitas al usar una marcha baja en un descenso largo?
        answer: Que se recalienten los frenos
        wrong:
          - text: Que se recaliente el motor
            note: Cuesta abajo el motor trabaja poco, y los exigidos son los frenos.
          - text: Que se recalienten los neumáticos
            note: Los neumáticos ruedan igual en cualquier marcha.
        explanation: Al frenar con el motor pisas menos el pedal, y los frenos no acumulan calor.
  - id: c2-centro-gravedad
    title: Centro de gravedad
    rule: Un auto pesado de punta tiende a girar menos. Con carga pesada atrás gira más de lo esperado y, si pierde agarre, puede darse media vuelta.
    source: p. 25
    page: peso-y-traccion
    questions:
      - variation: 1
        situation: true
        text: Cargas varios sacos de cemento atrás, en la maleta del auto. ¿Qué cambio debes esperar en las curvas?
        answer: Que el auto gire más de lo acostumbrado
        wrong:
          - text: Que el auto gire menos de lo acostumbrado
            note: Girar menos es propio de un auto con el peso adelante.
          - text: Que el auto gire igual y con más agarre
            note: El peso atrás desplaza el centro de gravedad y cambia la respuesta.
        explanation: La carga corre el centro de gravedad hacia atrás. La cola tiende a abrirse y el auto dobla más de lo que le pides.
      - variation: 2
        text: Sin carga, ¿cómo tiende a comportarse en una curva un auto con el motor adelante?
        answer: Gira menos, porque su peso se concentra en la punta
        wrong:
          - text: Gira más, porque su peso se concentra en la punta
            note: Es el peso en la parte trasera el que lo hace girar de más.
          - text: Gira lo justo, porque su peso queda bien repartido
            note: Con el motor adelante, lo normal es que pese más la parte frontal.
        explanation: El motor hace más pesada la parte delantera, que se resiste a cambiar de dirección.
      - variation: 3
        situation: true
        text: En una curva mojada, un furgón pierde agarre, da media vuelta y sigue con la cola por delante. ¿Qué pudo favorecerlo?
        answer: Llevar mucho peso en la parte trasera
        wrong:
          - text: Llevar mucho peso en la parte delantera
            note: Con el peso adelante habría tendido a seguir derecho.
          - text: Llevar poco aire en las ruedas delanteras
            note: Eso pone pesada la dirección, pero no hace que la cola se adelante.
        explanation: Con el centro de gravedad atrás, el vehículo gira de más. Si pierde la fricción, el giro puede llegar a 180 grados.
  - id: c2-traccion
    title: Tipos de tracción
    rule: Si patina un auto de tracción delantera, deja de acelerar. Uno de tracción trasera da coletazos, y un 4x4 solo aventaja al resto en superficies difíciles.
    source: p. 25
    page: peso-y-traccion
    questions:
      - variation: 1
        situation: true
        text: Tu auto tiene tracción delantera. Aceleras al doblar en una esquina mojada, las ruedas patinan y el auto sigue derecho. ¿Qué haces?
        answer: Suelto el acelerador y retomo la trayectoria
        wrong:
          - text: Mantengo el acelerador y giro más el volante
            note: Mientras patinen, las ruedas no dirigen por mucho que las gires.
          - text: Freno a fondo y enderezo el volante
            note: Una frenada brusca les pide aún más agarre a unas ruedas que ya lo perdieron.
        explanation: Las ruedas patinan porque reciben más fuerza de la que el suelo aguanta. Al dejar de acelerar vuelven a agarrarse y a dirigir.
      - variation: 2
        text: ¿Qué reacción es típica de un vehículo de tracción trasera cuando sus ruedas motrices pierden agarre?
        answer: Da uno o varios coletazos
        wrong:
          - text: Sigue derecho en vez de doblar
            note: Eso es típico de la tracción delantera.
          - text: Se le endurece el volante
            note: El peso del volante depende de la dirección y de las ruedas delanteras.
        explanation: Patinan las ruedas que empujan. Si son las de atrás, lo que se desliza hacia los lados es la cola.
      - variation: 3
        situation: true
        text: Arriendas una camioneta con tracción en las cuatro ruedas para recorrer la Carretera Austral. ¿Qué ventaja te da esa tracción?
        answer: Avanzar mejor por superficies difíciles
        wrong:
          - text: Frenar en menos metros en asfalto
            note: Todos los autos frenan con las cuatro ruedas, sea cual sea su tracción.
          - text: Doblar con menos fuerza centrífuga
            note: Esa fuerza depende de la velocidad y de la curva, no de la tracción.
        explanation: Empujar con las cuatro ruedas ayuda en barro, nieve o ripio. En lo demás, se comporta como cualquier vehículo.
