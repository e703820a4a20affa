id: t1-riesgo
title: El mapa del riesgo
pages:
  - key: ciudad-y-carretera
    title: ¿Ciudad o carretera?
    body: |
      ¿Qué es más peligroso: cruzar Santiago un martes o viajar al sur por la Ruta 5? Depende de lo que cuentes.

      ![Dos barras: la ciudad tiene el 80% de los siniestros y el 37% de las muertes; las vías no urbanas, el 20% y el 63%](c1-ciudad-carretera)

      **En la ciudad se choca más.** Unos 8 de cada 10 siniestros ocurren en zonas urbanas. Ahí queda también la **mayoría de las personas lesionadas**, aunque sus heridas suelen ser menos graves.

      **En la carretera se muere más.** Las vías no urbanas tienen apenas 2 de cada 10 siniestros, pero en ellas ocurren unas 6 de cada 10 muertes. Se viaja más rápido, y el error que en tu barrio abolla un tapabarro allá puede costar una vida.

      Cada lugar te pide algo distinto:

      - En la **ciudad**, atención repartida, porque pasan muchas cosas a la vez y muy cerca.
      - En la **carretera**, margen de sobra, porque pasan pocas cosas, pero casi no hay segundas oportunidades.

      > Que un camino tenga pocos choques no lo hace seguro. Pregúntate también qué tan grave sería uno.
  - key: cruces
    title: Ojo con las esquinas
    body: |
      A mitad de cuadra, casi todos avanzan en paralelo. En la esquina, en cambio, los caminos **se cortan**: un auto sigue derecho, otro vira, alguien cruza a pie. Varias personas quieren usar el mismo pedazo de pavimento, y basta con que una calcule mal.

      ![Un cruce visto desde arriba, con los puntos en que se cortan los caminos de tres autos y un peatón](c1-cruce-conflictos)

      Por eso, **la mayoría de los siniestros urbanos ocurre en los cruces**, también llamados intersecciones. Ocupan una parte pequeña de la ciudad, pero suman más choques que todas las rectas, curvas, paraderos y salidas de estacionamiento juntos.

      Esto cambia tu manera de mirar un trayecto. Un viaje corto por el barrio parece inofensivo, pero diez cuadras son diez cruces. Y conocer una esquina de memoria no te dice quién viene hoy por la otra calle.

      Desde tu primera clase, hazte este hábito antes de cada esquina:

      1. Suelta el acelerador.
      2. Mira hacia ambos lados, aunque tengas la preferencia.
      3. Busca a quienes cuesta ver: peatones, bicicletas y motos.
  - key: cuando-y-quien
    title: La trampa de la calle vacía
    body: |
      Sábado, tres de la mañana. La avenida está despejada y parece el momento más seguro de la semana. Es al revés.

      ![Un auto solo en una avenida, un sábado a las tres de la mañana](c1-madrugada)

      La siniestralidad es mayor:

      - Los **fines de semana**, tanto los normales como los largos.
      - De **noche** y de **madrugada**.
      - Cuando hay **poco tránsito**.

      Un taco molesta, pero te obliga a ir despacio. La calle vacía invita a acelerar y a bajar la guardia, justo a las horas en que tú o los demás pueden venir con sueño o con alcohol.

      ### ¿A quiénes les pasa?

      Los siniestros involucran sobre todo a **jóvenes de 18 a 29 años**, que son cerca de 3 de cada 10 personas que mueren conduciendo. Tener buenos reflejos no compensa una mala decisión.

      Hay otra diferencia enorme: de cada 10 personas que mueren al volante, **unas 8 son hombres**.

      > Cuando sientas que «no anda nadie», tómalo como una alarma: revisa tu velocidad y sigue mirando cada esquina.
  - key: atropellos
    title: Veinte kilómetros por hora
    body: |
      Desde tu asiento, ir a 30 o a 50 km/h se siente casi igual. Para quien cruza la calle es la diferencia entre contarlo y no contarlo: al pasar de 30 a 50, su probabilidad de morir en un atropello **se multiplica por ocho**.

      ![Un peatón atropellado a 30 km/h sobrevive 9 de cada 10 veces; a 45, menos de la mitad; a 65, lo más probable es que muera](c1-atropello)

      - A **30 km/h o menos**, sobreviven 9 de cada 10 peatones.
      - A **45 km/h o más**, sobrevive menos de la mitad.
      - A **65 km/h**, lo esperable es que la persona muera.

      El riesgo no crece parejo con la velocidad: se dispara. Y fíjate en algo incómodo: 45 km/h está por debajo del límite urbano, que es 50. Puedes ir dentro de la ley y, aun así, demasiado rápido para una calle con gente.

      En Chile mueren atropelladas unas 450 personas al año.

      > Recorrer una cuadra de 100 metros a 30 en vez de a 50 te toma unos 5 segundos más. Donde haya gente a pie, regálalos.
concepts:
  - id: c1-ciudad-carretera
    title: Ciudad y carretera
    rule: La mayoría de los siniestros y de los lesionados se da en zonas urbanas, pero la mayoría de las muertes ocurre en vías no urbanas.
    source: p. 8
    page: ciudad-y-carretera
    questions:
      - variation: 1
        situation: true
        text: Siempre has manejado dentro de Talca y hoy sales a la carretera. Comparadas con las calles urbanas, ¿qué registran las vías no urbanas de Chile?
        answer: Menos siniestros y más muertes
        wrong:
          - text: Más siniestros y más muertes
            note: Fuera de la ciudad ocurren apenas 2 de cada 10 siniestros.
          - text: Menos siniestros y menos muertes
            note: Aunque tienen pocos siniestros, suman unas 6 de cada 10 muertes.
        explanation: En carretera se choca menos, pero a más velocidad. Por eso cada error tiene consecuencias mucho peores.
      - variation: 2
        text: A este gráfico sobre el tránsito en Chile se le borró el título. ¿Qué está contando?
        picture: c1-grafico-sin-titulo
        alt: Un gráfico de dos barras, con 37% para las zonas urbanas y 63% para las no urbanas
        answer: Las personas fallecidas
        wrong:
          - text: Las personas lesionadas
            note: La mayoría de los lesionados se registra en zonas urbanas.
          - text: El total de siniestros
            note: En ese gráfico la ciudad tendría la barra mayor, con cerca del 80%.
        explanation: Las vías no urbanas superan a la ciudad en muertes. En cantidad de siniestros y de lesionados, la ciudad va primero.
      - variation: 3
        situation: true
        text: Tu papá dice que en la ciudad los choques son «puros topones» y que casi todos los heridos son de carretera. ¿Qué le aclaras?
        answer: En la ciudad hay más heridos, aunque suelen ser menos graves
        wrong:
          - text: En la ciudad hay más heridos, y suelen ser más graves
            note: Son más, pero en general sus lesiones son menos graves que las de carretera.
          - text: En la ciudad hay menos heridos, aunque más fallecidos
            note: Es al revés; la ciudad tiene más lesionados y menos fallecidos.
        explanation: Como 8 de cada 10 siniestros son urbanos, ahí queda la mayoría de los lesionados. La menor velocidad hace que sus heridas sean, en general, más leves.
  - id: c1-cruces
    title: El punto crítico de la ciudad
    rule: La mayoría de los siniestros urbanos ocurre en los cruces o intersecciones.
    source: p. 8
    page: cruces
    questions:
      - variation: 1
        situation: true
        text: Vas a recorrer esta calle. ¿En cuál de los tres tipos de lugar marcados ocurren más siniestros urbanos?
        picture: c1-tres-lugares
        alt: Una calle vista desde arriba. El 1 marca dos autos en fila a mitad de cuadra; el 2, un cruce; el 3, un bus en su paradero
        answer: En el lugar 2
        wrong:
          - text: En el lugar 1
            note: A mitad de cuadra también hay choques, pero ahí casi todos avanzan en paralelo.
          - text: En el lugar 3
            note: Un paradero exige cuidado, pero suma menos siniestros que las intersecciones.
        explanation: En un cruce se cortan los caminos de vehículos y peatones. Ahí se produce la mayor parte de los siniestros de la ciudad.
      - variation: 2
        situation: true
        text: Comparas dos rutas urbanas del mismo largo para ir al trabajo. Pensando en dónde se choca más en la ciudad, ¿qué te conviene contar en cada una?
        answer: Las calles que la cruzan
        wrong:
          - text: Las curvas cerradas que tiene
            note: Una curva pide bajar la velocidad, pero no es donde más se choca en la ciudad.
          - text: Los tramos rectos y rápidos
            note: En una recta casi todos avanzan en paralelo; los conflictos se juntan en las esquinas.
        explanation: Cada calle que atraviesa tu ruta es una intersección, el lugar donde ocurre la mayoría de los siniestros urbanos.
      - variation: 3
        text: Las intersecciones ocupan una parte pequeña de las calles. ¿Qué parte de los siniestros urbanos ocurre en ellas?
        answer: Más de la mitad
        wrong:
          - text: Cerca de un tercio
            note: Son bastantes más; los cruces reúnen la mayoría de los siniestros urbanos.
          - text: Menos de un cuarto
            note: Eso se esperaría por el espacio que ocupan, pero el riesgo no se reparte parejo.
        explanation: En un cruce varias personas quieren usar el mismo espacio a la vez. Por eso un lugar tan chico concentra tantos choques.
  - id: c1-momentos-de-riesgo
    title: Días y horas de más riesgo
    rule: La siniestralidad es mayor los fines de semana, de noche, de madrugada y cuando hay poco tránsito.
    source: p. 8
    page: cuando-y-quien
    questions:
      - variation: 1
        situation: true
        text: Puedes hacer el mismo viaje en cualquiera de estos tres momentos. ¿Cuál reúne más condiciones de alta siniestralidad?
        picture: c1-tres-momentos
        alt: La misma calle un lunes a las 8:00 con taco, un jueves a las 19:00 con bastante tránsito y un domingo a las 5:00 con un solo auto
        answer: El del domingo
        wrong:
          - text: El del lunes
            note: El taco cansa, pero es día hábil, hay luz y se avanza lento.
          - text: El del jueves
            note: Es un día hábil con harto tránsito; el riesgo sube con la calle vacía y en fin de semana.
        explanation: El domingo a las 5:00 junta tres condiciones de riesgo. Es fin de semana, es de madrugada y casi no hay tránsito.
      - variation: 2
        situation: true
        text: Sales de un taco en Viña del Mar y entras a una avenida casi vacía. ¿Qué dicen las estadísticas sobre circular con tan poco tránsito?
        answer: Que es una condición de mayor siniestralidad
        wrong:
          - text: Que es una condición de menor siniestralidad
            note: Eso es lo que se siente, pero el escaso flujo está entre las condiciones de más riesgo.
          - text: Que influye en la siniestralidad solo si llueve
            note: El poco tránsito es una condición de riesgo por sí misma, también con buen tiempo.
        explanation: La calle despejada invita a correr y a descuidarse. Sentirte a salvo no es lo mismo que estarlo.
      - variation: 3
        text: ¿En qué días es mayor la siniestralidad en Chile?
        answer: Todos los fines de semana
        wrong:
          - text: Solo los fines de semana largos
            note: Los largos salen más en las noticias, pero el riesgo también sube en uno común.
          - text: Los días hábiles
            note: Que haya más autos en la calle no los convierte en los días de mayor siniestralidad.
        explanation: No hace falta un feriado. Cualquier sábado o domingo es de más riesgo, igual que las noches y las madrugadas.
  - id: c1-jovenes
    title: Quiénes corren más riesgo
    rule: Los siniestros involucran sobre todo a jóvenes de 18 a 29 años, y unas 8 de cada 10 personas que mueren conduciendo son hombres.
    source: p. 8
    page: cuando-y-quien
    questions:
      - variation: 1
        text: ¿Qué grupo de edad se ve más involucrado en los siniestros por falla humana en Chile?
        answer: De 18 a 29 años
        wrong:
          - text: De 45 a 56 años
            note: Muchos manejan a diario, pero el grupo más involucrado es más joven.
          - text: De 65 a 76 años
            note: Reaccionan más lento, pero en general tienen experiencia y son prudentes.
        explanation: Los jóvenes son cerca de 3 de cada 10 personas que mueren conduciendo. Los buenos reflejos no compensan una mala decisión.
      - variation: 2
        situation: true
        text: En un asado te aseguran que al volante mueren tantas mujeres como hombres. De cada 10 personas que fallecen conduciendo en Chile, ¿cuántas son hombres?
        answer: Unas 8
        wrong:
          - text: Unas 6
            note: La diferencia es mucho mayor; mueren casi cuatro hombres por cada mujer.
          - text: Unas 5
            note: No hay empate; las mujeres son cerca de 2 de cada 10.
        explanation: Cerca del 79% de quienes mueren conduciendo son hombres, casi cuatro por cada mujer.
      - variation: 3
        situation: true
        text: Tres personas de tu familia tienen licencia. Por su edad y su sexo, ¿quién calza con el perfil que más se repite en los siniestros fatales?
        answer: Matías, de 24 años, que tiene muy buenos reflejos
        wrong:
          - text: Josefa, de 19 años, que maneja hace poco
            note: Está en la edad de más riesgo, pero 8 de cada 10 personas que mueren conduciendo son hombres.
          - text: Hernán, de 71 años, que ya no ve como antes
            note: La edad trae dificultades, pero el grupo más involucrado es el de 18 a 29 años.
        explanation: Matías junta las dos características que más se repiten, ser joven y ser hombre. Sus reflejos no lo sacan de ese grupo.
  - id: c1-velocidad-atropello
    title: Velocidad y atropellos
    rule: De 30 a 50 km/h, el riesgo de que muera un peatón atropellado se multiplica por ocho. A 30 sobreviven 9 de cada 10; desde 45, menos de la mitad.
    source: p. 8
    page: atropellos
    doublePoint: true
    questions:
      - variation: 1
        text: Ninguno de estos autos alcanza a frenar. Al pasar del caso A al caso B, ¿por cuánto se multiplica el riesgo de que el peatón muera?
        picture: c1-dos-velocidades
        alt: El auto A va a 30 km/h y el auto B a 50 km/h. Cada uno tiene un peatón delante
        answer: Por 8
        wrong:
          - text: Por 2
            note: La velocidad ni siquiera se duplica, pero el riesgo crece mucho más rápido que ella.
          - text: Por 4
            note: Todavía te quedas corto; el salto es el doble de eso.
        explanation: El cuerpo tolera un golpe hasta cierto punto. Entre 30 y 50 km/h se cruza ese límite, y la probabilidad de morir se multiplica por ocho.
      - variation: 2
        situation: true
        text: Pasas junto a una feria a 48 km/h, dentro del límite urbano. Si atropellaras a alguien a esa velocidad, ¿qué probabilidad tendría de sobrevivir?
        answer: Menos del 50%
        wrong:
          - text: Entre 60 y 70%
            note: Desde los 45 km/h ya sobrevive menos de la mitad.
          - text: Cerca del 90%
            note: Esa es la probabilidad a 30 km/h o menos.
        explanation: Ir dentro del límite no vuelve inofensivo un atropello. Donde hay gente a pie, la velocidad segura es bastante menor que la máxima.
      - variation: 3
        situation: true
        text: Entras a una calle llena de gente en Valparaíso. ¿Cuál es la velocidad más alta a la que un peatón atropellado todavía sobrevive 9 de cada 10 veces?
        answer: 30 km/h
        wrong:
          - text: 15 km/h
            note: Ir así de lento puede ser lo prudente, pero 9 de cada 10 sobreviven hasta los 30 km/h.
          - text: 45 km/h
            note: Está bajo el límite urbano, pero a esa velocidad sobrevive menos de la mitad.
        explanation: A 30 km/h o menos, el golpe casi siempre queda dentro de lo que el cuerpo resiste. Un poco más rápido, el riesgo se dispara.
