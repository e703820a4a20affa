id: t9-primeros-auxilios
title: Primeros auxilios
pages:
  - key: no-empeorar
    title: Primero, no empeorar las cosas
    body: |
      Ante una persona herida, el impulso es sacarla del auto, sentarla y darle agua. Las tres cosas pueden dañarla.

      **No la muevas ni la traslades** sin autorización del equipo de salud, por bien que se vea: puede tener lesiones ocultas. La única excepción es un **peligro inminente** para su vida o la tuya, como un incendio, una explosión o el riesgo de un atropello en la calzada.

      **Nunca le quites el casco** a quien iba en moto o en bicicleta. Al tirar de él puedes lesionarle la **columna cervical**, en el cuello.

      ### Si está en shock

      Las lesiones graves pueden provocar un estado de shock. Mientras llega la ambulancia:

      - contén las hemorragias;
      - **abrígala**;
      - quédate con ella, salvo que tengas que ir a pedir ayuda;
      - **no le des nada de comer ni de beber**, aunque te lo pida.

      Son medidas simples, y pueden salvarle la vida.
  - key: xabcde
    title: El orden XABCDE
    body: |
      Cuando una persona tiene varias lesiones, no empieces por la más llamativa ni por la que más le duele. Los primeros auxilios siguen un orden fijo, que parte por lo que puede matar más rápido. Se recuerda con la sigla **XABCDE**:

      | Letra | Paso | Qué haces |
      | --- | --- | --- |
      | **X** | Hemorragias graves | Las detienes |
      | **A** | Vía aérea | La abres |
      | **B** | Buena ventilación | Compruebas si respira |
      | **C** | Circulación | Miras la piel y cubres heridas menores |
      | **D** | Déficit de conciencia | Evalúas cómo responde |
      | **E** | Exposición | Buscas lesiones ocultas y abrigas |

      Quizá conozcas el «ABC» de los primeros auxilios. La **X va antes** porque una gran pérdida de sangre no da tiempo para nada más.

      Fíjate en que el sangrado aparece dos veces: el abundante es lo primero de todo, y el **pequeño espera hasta la C**, después de revisar la respiración.
  - key: sangre-y-aire
    title: X, A y B, lo más urgente
    body: |
      ### X: hemorragias graves

      Si de una herida sale mucha sangre, haz **presión directa y firme** sobre ella con un paño limpio.

      El **torniquete** es el segundo recurso. Se usa cuando la herida está en un brazo o una pierna y la presión no logra contenerla. Va **lo más arriba posible** de esa extremidad, aunque la herida esté mucho más abajo.

      ### A: abrir la vía aérea

      En una persona que no responde, la **lengua** puede caer hacia atrás y tapar el paso del aire. Se despeja con la maniobra **frente-mentón**: pones una mano en su frente y con la otra le elevas el mentón.

      ### B: buena ventilación

      Para saber si respira, **observa si su pecho se eleva**. Si no se eleva y **tienes entrenamiento**, puedes darle respiración boca a boca, con **una ventilación cada 6 segundos**. Si no lo tienes, sigue las indicaciones que te dé el 131.
  - key: revisar
    title: C, D y E, mientras llega la ayuda
    body: |
      ### C: circulación

      Mira y toca la piel. Si está **pálida, fría y sudorosa**, la sangre no está circulando bien. Este es también el momento de contener los sangrados pequeños, presionando con un apósito o un paño limpio y vendando.

      ### D: déficit de conciencia

      Comprueba a qué responde la persona. Hay cuatro niveles, de mejor a peor, que forman la sigla **AVDI**:

      1. **Alerta:** está despierta y atenta.
      2. **Voz:** reacciona cuando le hablas.
      3. **Dolor:** no reacciona a la voz, pero sí a un estímulo doloroso.
      4. **Inconsciente:** no responde a nada de lo anterior.

      ### E: exposición

      La ropa puede ocultar lesiones, pero buscarlas es tarea de quien sabe hacerlo. **Sin entrenamiento, no le quites la ropa.** Tu aporte es conseguir frazadas o mantas y mantenerla abrigada hasta que llegue el equipo de salud.
concepts:
  - id: c9-mover-heridos
    title: Mover a una persona herida
    rule: No muevas ni traslades a una persona herida sin autorización del equipo de salud, salvo peligro inminente de incendio, explosión o atropello.
    source: p. 137
    page: no-empeorar
    questions:
      - variation: 1
        text: ¿En qué caso se justifica que saques de su auto a una persona herida antes de que llegue la ambulancia?
        answer: Si el motor empezó a incendiarse
        wrong:
          - text: Si respira, pero está inconsciente
            note: Puede tener el cuello lesionado. Vigila su respiración donde está y consulta al 131.
          - text: Si está en shock y la ayuda va a demorar
            note: El shock se atiende donde está, con abrigo y conteniendo las hemorragias.
        explanation: Moverla puede agravar sus lesiones. Ese riesgo se acepta cuando quedarse donde está amenaza su vida de inmediato.
      - variation: 2
        situation: true
        text: Tras un choque, una pasajera herida conversa y se ve bastante bien. El auto quedó fuera de la calzada y la posta está a cinco cuadras. ¿Qué haces?
        answer: La dejas sentada en el auto y esperas al equipo del SAMU
        wrong:
          - text: La llevas a la posta, despacio y recostada
            note: Un traslado sin autorización del equipo de salud puede dañarla, por corto que sea.
          - text: La bajas sin doblarle el cuello y la tiendes abrigada
            note: Eso ya es moverla, y ahí no corre un peligro inminente.
        explanation: El aspecto de una persona no descarta lesiones graves. Sin un peligro inminente, quien decide moverla es el equipo de salud.
      - variation: 3
        situation: true
        text: Un peatón herido quedó tendido a la salida de una curva ciega. Siguen pasando camiones y no hay cómo detenerlos. Un testigo lo arrastra a la berma. ¿Actuó bien?
        answer: Sí, porque podían atropellarlo
        wrong:
          - text: No, porque debía esperar la autorización del SAMU
            note: Ante un peligro inminente para la vida no hace falta esa autorización.
          - text: Sí, porque siempre hay que despejar la calzada
            note: Liberar el tránsito no es motivo para mover a una persona herida.
        explanation: El riesgo real de atropello, igual que el de incendio o explosión, es una excepción a la regla de no mover a nadie.
  - id: c9-casco-herido
    title: El casco de una persona herida
    rule: Nunca le quites el casco a una persona accidentada en moto o bicicleta, porque puedes lesionar su columna cervical.
    source: p. 137
    page: no-empeorar
    doublePoint: true
    questions:
      - variation: 1
        situation: true
        text: Un motociclista caído está consciente, dice que no le duele nada y te pide ayuda para sacarse el casco. ¿Qué haces?
        answer: Le pides esperar a la ambulancia con él puesto
        wrong:
          - text: Se lo sacas mientras otra persona le sujeta el cuello
            note: Aun entre dos pueden moverle el cuello y lesionarlo.
          - text: Se lo sacas si mueve bien brazos y piernas
            note: Que pueda moverse no descarta una lesión en el cuello.
        explanation: Que no sienta dolor no descarta un daño en el cuello. El casco lo retira el equipo de salud.
      - variation: 2
        text: ¿Cuál es el principal peligro de quitarle el casco a una persona que se accidentó en moto?
        answer: Provocarle una lesión en la columna cervical
        wrong:
          - text: Destapar una hemorragia de la cabeza
            note: El casco no funciona como vendaje; lo que se protege es el cuello.
          - text: Agravar una fractura del cráneo
            note: El riesgo principal viene de mover el cuello al tirar del casco.
        explanation: Para sacar un casco hay que tirar de la cabeza y girarla, y ese movimiento puede dañar un cuello ya golpeado.
      - variation: 3
        situation: true
        text: Chocan una moto y una bicicleta. Sus dos ocupantes quedan en el suelo, respirando y con el casco puesto. ¿A quién puedes quitárselo?
        answer: A ninguno de los dos
        wrong:
          - text: A quien iba en bicicleta, por ser un casco abierto
            note: La regla vale también para los cascos de bicicleta.
          - text: A quien esté inconsciente
            note: Una persona inconsciente puede tener el cuello lesionado sin poder avisarte.
        explanation: No importa el tipo de casco ni el estado de la persona, porque al retirarlo puedes dañarle el cuello.
  - id: c9-shock
    title: Una persona en shock
    rule: A una persona en shock contenle las hemorragias, abrígala y acompáñala, sin darle nada de comer ni de beber.
    source: pp. 137-138
    page: no-empeorar
    questions:
      - variation: 1
        situation: true
        text: Una conductora herida está consciente, tirita y te dice que tiene mucha sed. ¿Qué le das mientras llega la ambulancia?
        answer: Solo una manta
        wrong:
          - text: Una manta y sorbos de agua
            note: No debe beber nada, ni siquiera un poco de agua.
          - text: Un té tibio con azúcar
            note: El calor se le da con abrigo, no con bebidas.
        explanation: El abrigo ayuda a mitigar el shock. En cambio, a una persona lesionada no se le da de comer ni de beber por ningún motivo.
      - variation: 2
        text: ¿Qué medidas básicas ayudan a una persona lesionada que está en shock?
        answer: Contener sus hemorragias y abrigarla
        wrong:
          - text: Contener sus hemorragias e hidratarla a sorbos
            note: No debe beber nada, aunque haya perdido sangre.
          - text: Soltarle la ropa y refrescarla con paños húmedos
            note: Necesita conservar el calor, aunque esté sudando.
        explanation: El shock viene de la gravedad de las lesiones, no del susto. Evitar que pierda sangre y calor puede salvarle la vida.
      - variation: 3
        situation: true
        text: En un camino solitario atiendes a un herido en shock. Ya no sangra y lo abrigaste, pero nadie ha llamado a emergencias y ahí no hay señal. ¿Qué haces?
        answer: Te alejas lo necesario para pedir ayuda
        wrong:
          - text: Te quedas, porque nunca se le deja a solas
            note: Hay una excepción, que es justamente ir a buscar ayuda.
          - text: Lo subes a tu auto y buscas una posta
            note: Trasladarlo sin autorización del equipo de salud puede agravar sus lesiones.
        explanation: Pedir ayuda es el único motivo válido para dejar a una víctima, porque sin aviso no llegará ninguna ambulancia.
  - id: c9-orden-auxilios
    title: El orden de los primeros auxilios
    rule: Los primeros auxilios siguen el orden XABCDE, es decir, hemorragias graves, vía aérea, ventilación, circulación, conciencia y exposición.
    source: pp. 137-138
    page: xabcde
    questions:
      - variation: 1
        situation: true
        text: Una persona atropellada no responde y pierde mucha sangre por un muslo. El lugar ya es seguro y la ambulancia viene en camino. ¿Qué atiendes primero?
        answer: La herida de la pierna
        wrong:
          - text: El paso del aire
            note: Abrir la vía aérea es el segundo paso, después de la hemorragia grave.
          - text: Su nivel de conciencia
            note: Eso se evalúa en la D, casi al final.
        explanation: La secuencia XABCDE parte por la X, el control de las hemorragias graves, porque son lo que mata más rápido.
      - variation: 2
        situation: true
        text: Un herido que no responde tiene un corte en la mano que sangra poco. Ya le abriste la vía aérea. ¿Cuál es el paso siguiente?
        answer: Comprobar si está respirando
        wrong:
          - text: Presionar y vendar el corte
            note: Los sangrados pequeños se atienden en la C, después de la respiración.
          - text: Buscar lesiones bajo la ropa
            note: Esa es la E, el último paso, y requiere entrenamiento.
        explanation: Después de la A viene la B, buena ventilación. Un sangrado pasa al primer lugar cuando es abundante.
      - variation: 3
        page: revisar
        text: En la secuencia XABCDE de primeros auxilios, ¿qué se hace al llegar a la letra D?
        answer: Evaluar a qué estímulos responde la persona
        wrong:
          - text: Descubrir las lesiones que puede tapar la ropa
            note: Eso corresponde a la E, de exposición.
          - text: Detener los sangrados pequeños
            note: Eso corresponde a la C, de circulación.
        explanation: La D es el déficit de conciencia. Se comprueba si la persona está alerta, si responde a la voz, si responde al dolor o si está inconsciente.
  - id: c9-hemorragia
    title: Hemorragias graves
    rule: Una hemorragia grave se contiene con presión directa y firme; si es en una extremidad y no cede, con un torniquete lo más arriba posible.
    source: p. 137
    page: sangre-y-aire
    questions:
      - variation: 1
        situation: true
        text: A un pasajero le sale mucha sangre de una herida en la pantorrilla. ¿Qué haces primero?
        answer: Presionas fuerte la herida con un paño limpio
        wrong:
          - text: Le pones un torniquete con un cinturón
            note: El torniquete se reserva para cuando la presión directa no funciona.
          - text: Lavas la herida y la cubres sin apretar
            note: Lavar hace perder tiempo, y sin presión la sangre sigue saliendo.
        explanation: La presión directa y firme es la primera medida ante cualquier hemorragia grave.
      - variation: 2
        situation: true
        text: La presión directa no detiene la hemorragia de esta herida y debes hacer un torniquete. ¿Dónde lo pones?
        picture: c9-brazo-herido
        alt: Un brazo con una herida en el antebrazo. El punto A está junto al hombro; el B, bajo el codo, justo antes de la herida, y el C, en la muñeca
        answer: En el punto A
        wrong:
          - text: En el punto B
            note: No se pone pegado a la herida, sino en la parte más alta de la extremidad.
          - text: En el punto C
            note: Más abajo de la herida no corta la sangre que llega a ella.
        explanation: El torniquete va lo más arriba posible del brazo o la pierna, sin importar a qué altura esté la herida.
      - variation: 3
        text: ¿En cuál de estas hemorragias graves corresponde hacer un torniquete?
        answer: En una del pie que no cede al presionarla
        wrong:
          - text: En una del abdomen que no cede al presionarla
            note: El torniquete sirve para brazos y piernas; en el tronco se sigue presionando.
          - text: En una del muslo que cede al presionarla
            note: Si la presión directa la contiene, no hace falta un torniquete.
        explanation: Deben cumplirse dos condiciones, que la herida esté en una extremidad y que la presión directa haya fallado.
  - id: c9-respiracion
    title: Vía aérea y respiración
    rule: Si la persona no responde, abre su vía aérea con la maniobra frente-mentón y mira si el pecho se eleva; con entrenamiento, ventila una vez cada 6 segundos.
    source: p. 137
    page: sangre-y-aire
    questions:
      - variation: 1
        situation: true
        text: Un herido está de espaldas en el suelo, no sangra y no responde a ningún estímulo. ¿Cómo le abres la vía aérea?
        answer: Le sujetas la frente y le elevas el mentón
        wrong:
          - text: Le pones una chaqueta doblada bajo la cabeza
            note: Eso le dobla el cuello hacia adelante y cierra más el paso del aire.
          - text: Le abres la boca y le tiras la lengua
            note: No hace falta tomar la lengua; se aparta sola al elevar el mentón.
        explanation: La maniobra frente-mentón despeja el paso del aire, que la lengua suele tapar al caer hacia atrás.
      - variation: 2
        text: ¿Cómo compruebas si una víctima que no responde está respirando?
        answer: Viendo si su pecho se eleva
        wrong:
          - text: Buscándole el pulso en el cuello
            note: El pulso informa sobre el corazón, no sobre la entrada de aire.
          - text: Viendo si su piel está pálida
            note: La piel pálida, fría y sudorosa es una señal sobre la circulación.
        explanation: Si entra aire a los pulmones, el pecho sube. Es el paso B, de buena ventilación.
      - variation: 3
        situation: true
        text: Tienes entrenamiento en primeros auxilios y debes dar respiración boca a boca a una víctima. ¿A qué ritmo lo haces?
        answer: Una vez cada 6 segundos
        wrong:
          - text: Una vez cada 2 segundos
            note: Es el triple de rápido que el ritmo indicado.
          - text: Una vez cada 4 segundos
            note: Serían quince ventilaciones por minuto, más de las que se indican.
        explanation: Ese ritmo da diez ventilaciones por minuto. Se aplica si, con la vía aérea abierta, el pecho no se eleva.
