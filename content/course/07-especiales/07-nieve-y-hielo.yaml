id: t7-nieve-y-hielo
title: Nieve y hielo
pages:
  - key: nieve
    title: Avanzar sobre nieve
    body: |
      Los primeros copos son tan traicioneros como las primeras gotas: con el polvo y el aceite forman un barrillo muy resbaloso. Y la nieve apretada o congelada se comporta como hielo.

      La regla general es la **suavidad**, con el volante, los pedales y los cambios. Además:

      - Pon cadenas, al menos en las **ruedas motrices**, las que reciben la fuerza del motor. Pueden ser las delanteras o las traseras, según tu auto.
      - **Sigue las huellas** de otros vehículos, cuidando que el montículo del centro no golpee el auto por debajo.
      - Deja mucha distancia y procura no adelantar.
      - Prueba seguido los frenos y saca la nieve de los tapabarros.

      ![Señal blanca con un neumático con cadenas dentro de un círculo rojo](sign-RO-8)

      Donde veas esta señal, las cadenas son obligatorias.

      | Tramo | Cómo se hace |
      | --- | --- |
      | Subida | Lento y parejo, en la marcha **más alta** que el motor acepte, sin pasar cambios |
      | Bajada | Muy lento, en marcha **baja**, frenando con el motor |
      | Curva | Reduce antes, para no tocar el freno mientras giras |

      En subida, una marcha alta hace que las ruedas patinen menos, y si te detienes costará mucho volver a partir. En curva, frenar con la dirección girada bloquea fácilmente las ruedas delanteras.
  - key: ver-nevando
    title: Ver mientras nieva
    body: |
      La nieve se pega a los vidrios y a los focos, así que ves menos y te ven menos.

      ### Las luces

      Mientras nieva usa las **bajas y los neblineros**, si los tienes. Las altas no convienen, ni siquiera de noche en un camino rural: su luz no atraviesa la cortina de copos, rebota en ella y te deslumbra.

      ### Los vidrios

      - Haz funcionar los limpiaparabrisas, también el de la luneta.
      - El lavaparabrisas ayuda a derretir la nieve, pero su líquido debe llevar **anticongelante**. Bajo cero, el agua sola se congela sobre el vidrio y te deja peor que antes.
      - Las plumillas no barren todo. Detente las veces que haga falta para despejar el parabrisas, las ventanas y los focos.

      ### Cuando sale el sol

      Después de la nevada, el paisaje blanco refleja tanta luz que molesta y puede dañar la vista. Usa lentes de sol.
  - key: hielo
    title: El hielo no se anuncia
    body: |
      El hielo puede dejar la adherencia casi en cero, y muchas veces no se ve. En un día frío y húmedo, sospecha de:

      - **Las sombras**, como las de los árboles. Se congelan primero y se descongelan al final.
      - **Los puentes**, que se hielan mucho antes que el resto del camino.
      - **La nieve que brilla más**, sobre todo al atardecer. Está más dura y puede tener hielo.

      El auto también avisa: la dirección se siente **demasiado liviana**, como si flotara. Para salir de dudas, frena con suavidad mientras vas despacio.

      ![Gráfico de la distancia de frenado: una vez en seco, al menos dos veces sobre mojado y hasta diez veces sobre hielo](c7-frenado-segun-suelo)

      Sobre hielo, la distancia de frenado puede ser **hasta 10 veces** la normal. Vale todo lo dicho para la nieve, con más distancia todavía. Para perder velocidad, **suelta el acelerador** y evita frenar.

      > Las cadenas y los neumáticos especiales mejoran el agarre, pero nada lo deja ni cerca del que tienes en pavimento seco.
concepts:
  - id: c7-cadenas
    title: Cadenas para la nieve
    rule: Con nieve, usa cadenas al menos en las ruedas motrices; mejoran el agarre, pero no lo acercan al del pavimento seco.
    source: pp. 123-124
    page: nieve
    questions:
      - variation: 1
        situation: true
        text: Subes a Farellones en una camioneta de tracción trasera y encuentras esta señal. Llevas un solo par de lo que exige. ¿En qué ruedas lo instalas?
        picture: sign-RO-8
        alt: Señal blanca con un neumático dentro de un círculo rojo y la leyenda USO OBLIGATORIO DE CADENAS
        answer: En las dos traseras
        wrong:
          - text: En las dos delanteras
            note: Son las que doblan, pero en esta camioneta no reciben la fuerza del motor.
          - text: En una de cada eje, en diagonal
            note: Quedaría una rueda motriz patinando y un agarre distinto a cada lado.
        explanation: La señal obliga a usar cadenas, y estas van como mínimo en las ruedas de tracción.
      - variation: 2
        text: ¿Qué decide en qué ruedas deben ir, como mínimo, las cadenas?
        answer: Cuáles reciben la fuerza del motor
        wrong:
          - text: Cuáles tienen el dibujo más gastado
            note: Las cadenas no están para compensar el desgaste, sino para dar tracción.
          - text: Si el camino va a subir o a bajar
            note: No se cambian de eje según la pendiente.
        explanation: Van en las ruedas motrices, porque son las que patinan al empujar el auto sobre la nieve.
      - variation: 3
        situation: true
        page: hielo
        text: Instalaste cadenas en las cuatro ruedas para un camino con nieve dura. ¿Con qué agarre puedes contar?
        answer: Mejor que sin ellas, pero muy inferior al de pavimento seco
        wrong:
          - text: Parecido al de pavimento seco, si están bien tensas
            note: Ningún accesorio logra sobre nieve o hielo algo cercano al pavimento seco.
          - text: El mismo que sin ellas, pues sirven solo si está blanda
            note: También mejoran la adherencia sobre nieve dura y hielo.
        explanation: Las cadenas ayudan, pero no devuelven las condiciones normales. Sigues necesitando poca velocidad y mucha distancia.
  - id: c7-pendientes-con-nieve
    title: Pendientes con nieve
    rule: Con nieve, sube a ritmo sostenido en la marcha más alta posible y baja lentamente en una marcha baja, frenando con el motor.
    source: p. 123
    page: nieve
    questions:
      - variation: 1
        situation: true
        text: Vas a subir una cuesta nevada camino a las Termas de Chillán. ¿Qué marcha eliges?
        answer: La más alta que el motor acepte
        wrong:
          - text: La más baja de la caja
            note: Tanta fuerza en las ruedas las hace patinar sobre la nieve.
          - text: Varias, cambiando en plena subida
            note: Cada cambio da un tirón que puede romper la adherencia.
        explanation: En una marcha alta las ruedas motrices reciben la fuerza con más suavidad, y es menos probable que patinen.
      - variation: 2
        situation: true
        text: De vuelta del centro de esquí, te toca una bajada larga y nevada. ¿Cómo controlas la velocidad?
        answer: En marcha baja, usando el freno lo mínimo
        wrong:
          - text: En marcha alta, con toques de freno
            note: La marcha alta es para subir. Al bajar, deja que el auto se embale.
          - text: En marcha baja, con el freno pisado todo el rato
            note: El freno se usa lo imprescindible, porque sobre nieve provoca derrapes.
        explanation: El motor retiene el auto sin bloquear las ruedas. El pedal queda para correcciones suaves y anticipadas.
      - variation: 3
        text: Elena sube despacio una cuesta nevada, todo el tiempo en tercera y sin forzar el motor. A medio camino hace un alto para mirar lo que viene. ¿Cuál fue su error?
        answer: Detenerse en plena pendiente
        wrong:
          - text: Elegir una marcha tan alta
            note: Si el motor la acepta, una marcha alta hace que las ruedas patinen menos.
          - text: Subir sin pasar cambios
            note: Eso está bien, porque cada cambio da un tirón que puede romper la adherencia.
        explanation: Ganar velocidad exige más agarre que mantenerla. Y si el auto llega a detenerse, volver a partir es muy difícil.
  - id: c7-trayectoria-en-nieve
    title: Huellas y curvas con nieve
    rule: Desde los primeros copos, conduce con suavidad, sigue las huellas de otros y reduce antes de las curvas para no frenar en ellas.
    source: pp. 122-123
    page: nieve
    questions:
      - variation: 1
        situation: true
        text: El camino a Lonquimay está nevado y en tu pista se ven las huellas de los vehículos que pasaron antes. ¿Por dónde llevas las ruedas?
        answer: Por las huellas
        wrong:
          - text: Por la nieve sin pisar
            note: Fuera de la huella no sabes qué hay debajo, y el auto avanza peor.
          - text: Un lado por la huella y el otro por la nieve
            note: Con distinto agarre a cada lado, el auto tiende a desviarse.
        explanation: Las huellas marcan un paso ya abierto. Al seguirlas, cuida que el montículo central no golpee la parte baja del auto.
      - variation: 2
        situation: true
        text: Te acercas a una curva nevada, en un auto sin ABS. ¿Cómo usas el freno?
        answer: Con suavidad antes de entrar, y nada al girar
        wrong:
          - text: Apenas pisado, desde el inicio hasta la salida
            note: Aun con poca presión, frenar con la dirección girada puede bloquear las ruedas delanteras.
          - text: Con toques cortos, a medida que giro
            note: Cada toque con el volante girado puede bloquear las ruedas delanteras.
        explanation: Las ruedas delanteras ya gastan su poco agarre en doblar. Por eso toda la velocidad se pierde antes de la curva.
      - variation: 3
        situation: true
        text: Empiezan a caer los primeros copos y se derriten al tocar el asfalto, que sigue viéndose negro. ¿A qué se parece el agarre que tienes?
        answer: Al del comienzo de una lluvia
        wrong:
          - text: Al que queda tras horas de lluvia
            note: Ese pavimento ya está lavado. Aquí el polvo y el aceite siguen en la calzada.
          - text: Al de un día frío y seco
            note: El peligro empieza antes de que el camino se ponga blanco.
        explanation: Los primeros copos forman con el polvo y el aceite un barrillo muy resbaloso. La conducción suave empieza en ese momento.
  - id: c7-ver-nevando
    title: Visibilidad con nieve
    rule: Mientras nieva, usa luces bajas y neblineros en vez de las altas, y limpia los vidrios con un líquido que lleve anticongelante.
    source: pp. 123-124
    page: ver-nevando
    questions:
      - variation: 1
        situation: true
        text: Es de noche y nieva con fuerza en un camino rural de Aysén. No viene nadie de frente. ¿Qué luces usas?
        answer: Las bajas y los neblineros
        wrong:
          - text: Las altas y los neblineros
            note: Los neblineros ayudan, pero las altas rebotan en los copos.
          - text: Las altas, sin neblineros
            note: Son las normales en un camino rural, pero nevando te deslumbran.
        explanation: La luz alta no atraviesa la cortina de copos y se devuelve hacia tus ojos. Conviene alumbrar bajo.
      - variation: 2
        situation: true
        text: Mañana subes a la cordillera, donde nevará con varios grados bajo cero. ¿Cómo preparas el depósito del lavaparabrisas?
        answer: Le agrego anticongelante al líquido que lleva
        wrong:
          - text: Lo vacío por completo antes de salir
            note: Lo vas a necesitar, porque ayuda a derretir la nieve del vidrio.
          - text: Lo lleno con agua destilada y tibia
            note: El agua se enfría y se congela igual, aunque sea destilada.
        explanation: Bajo cero, el agua sola se congela al tocar el parabrisas y forma una capa de hielo que te deja sin ver.
      - variation: 3
        text: ¿Cuál es el problema de usar luces altas durante una nevada nocturna, aunque el camino esté vacío?
        answer: Rebotan en los copos y te deslumbran
        wrong:
          - text: Dejan a oscuras las huellas más cercanas
            note: El problema no es lo que dejan sin alumbrar, sino la luz que vuelve hacia ti.
          - text: Impiden distinguir el hielo de la nieve
            note: Su luz se devuelve antes, en los copos que van cayendo.
        explanation: Los copos forman una pantalla blanca delante del auto. Mientras más luz le mandas de frente, menos ves el camino.
  - id: c7-detectar-hielo
    title: Dónde aparece el hielo
    rule: El hielo aparece primero en puentes y sombras; lo delatan el brillo de la nieve y una dirección demasiado liviana.
    source: pp. 123-124
    page: hielo
    questions:
      - variation: 1
        situation: true
        text: Recorres este camino en una tarde húmeda, mientras la temperatura cae bajo cero. ¿En qué tramo se formará hielo primero?
        picture: c7-tramos-del-camino
        alt: Camino visto desde arriba. El tramo A pasa frente a unas casas, el B cruza sobre un río y el C va por campo abierto
        answer: En el tramo B
        wrong:
          - text: En el tramo A
            note: Ese tramo va apoyado en la tierra, que conserva el calor por más tiempo.
          - text: En el tramo C
            note: Aun en campo abierto, el camino se enfría más lento que un puente.
        explanation: Un puente se enfría por arriba y por abajo, y su superficie se congela mucho antes que el resto del camino.
      - variation: 2
        situation: true
        text: Sales temprano en una mañana bajo cero en Punta Arenas. ¿Qué sensación en el volante te advierte que vas sobre hielo?
        answer: Se pone muy liviano, como si flotara
        wrong:
          - text: Se pone duro y cuesta girarlo
            note: Sobre hielo hay menos roce, así que el volante opone menos resistencia.
          - text: Vibra a golpes cortos y seguidos
            note: El hielo es liso. Una vibración apunta a las ruedas o a un pavimento disparejo.
        explanation: La resistencia normal del volante viene del agarre de los neumáticos. Si desaparece, es que casi no hay agarre.
      - variation: 3
        situation: true
        text: Bajas de la cordillera al atardecer y notas que unos tramos de nieve brillan más que otros. ¿Qué indica ese brillo?
        answer: Nieve dura, quizás con hielo
        wrong:
          - text: Nieve blanda, recién caída
            note: La nieve blanda se ve más opaca. El brillo aparece al endurecerse.
          - text: Nieve que se está derritiendo
            note: Al atardecer baja la temperatura, y la nieve se congela en vez de derretirse.
        explanation: Cuando se va el sol, la superficie se escarcha con rapidez. Donde más brilla es donde menos agarra.
  - id: c7-frenado-en-hielo
    title: Frenar sobre hielo
    rule: Sobre hielo la distancia de frenado puede ser hasta 10 veces la normal; pierde velocidad soltando el acelerador y evita frenar.
    source: p. 124
    page: hielo
    questions:
      - variation: 1
        text: Un auto frena en 12 m sobre pavimento seco. A la misma velocidad, ¿hasta cuánto puede necesitar si la calzada está helada?
        answer: 120 m
        wrong:
          - text: 24 m
            note: El doble es el mínimo para pavimento mojado. El hielo es mucho peor.
          - text: 60 m
            note: Cinco veces es apenas la mitad de lo que puede llegar a necesitar.
        explanation: El hielo casi elimina la adherencia, y la distancia de frenado puede multiplicarse por diez.
      - variation: 2
        situation: true
        text: En una recta te das cuenta de que ya vas sobre hielo, más rápido de lo que quisieras. ¿Cómo pierdes velocidad?
        answer: Soltando el acelerador
        wrong:
          - text: Frenando de manera firme y pareja
            note: Sobre hielo, una frenada firme hace que el auto se deslice.
          - text: Pasando de inmediato a primera
            note: Un cambio brusco frena de golpe las ruedas motrices y las hace patinar.
        explanation: Con tan poco agarre, cualquier acción brusca termina en un deslizamiento. Deja que el auto pierda velocidad solo.
      - variation: 3
        situation: true
        text: La ruta amaneció con hielo. Tu acompañante dice que basta contar con el triple de la distancia de frenado normal. ¿Tiene razón?
        answer: No, hay que prever bastante más
        wrong:
          - text: No, alcanza con el doble, como con lluvia
            note: El doble es el mínimo con lluvia. Sobre hielo puede ser diez veces.
          - text: Sí, si frenas suave y tienes ABS
            note: Ni la suavidad ni el ABS crean adherencia donde no la hay.
        explanation: Sobre mojado la frenada es al menos el doble de la normal, y sobre hielo llega a diez veces. La distancia debe crecer en consecuencia.
