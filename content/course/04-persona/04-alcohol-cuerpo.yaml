id: t4-alcohol-cuerpo
title: El alcohol en tu cuerpo
pages:
  - key: tasa-segura
    title: La única tasa segura
    body: |
      La **tasa de alcohol** dice cuántos gramos de alcohol hay en cada litro de tu sangre. Se escribe g/l, o «gramos por mil». Se mide con un examen de sangre, la **alcoholemia**, o con la prueba respiratoria de Carabineros.

      El efecto empieza mucho antes que las sanciones. Con apenas **0,1 g/l** ya bajan tus inhibiciones, sube tu confianza y te crees más capaz de lo que eres. De ahí en adelante el peligro crece rápido:

      | Tasa | Riesgo de siniestro |
      | --- | --- |
      | Entre 0,3 y 0,5 g/l | El doble que sin beber |
      | Entre 0,5 y 0,8 g/l | Cinco veces más |

      Con alcohol también se cometen más infracciones, porque junto con tus capacidades disminuyen tu prudencia y tu sentido de la responsabilidad.

      > No existe una cantidad pequeña que sea inofensiva: la única tasa segura para conducir es **cero**. Si vas a beber, decide antes cómo volverás sin manejar.
  - key: efectos
    title: Lo primero que falla
    body: |
      El órgano más afectado por el alcohol es el **cerebro**, y lo daña en un orden traicionero: primero lo que no se nota.

      1. **La mente.** Empeoran la atención, la percepción y la capacidad de interpretar y decidir. El tiempo de reacción se alarga.
      2. **La visión periférica.** Al frente sigues viendo nítido, y por eso crees que ves bien. Pero a los lados ya descubres tarde a un peatón.
      3. **Los movimientos.** La torpeza evidente llega después. Con tasas más altas fallan también los músculos de los ojos: cuesta enfocar y aparece la **visión doble**.

      Por eso no sirve hacerse pruebas caseras, como caminar por una línea o leer un letrero. Puedes pasarlas con las funciones decisivas para conducir ya deterioradas.

      > «Me siento bien» no prueba nada. El alcohol afecta tu juicio antes de que puedas darte cuenta, y además te da más confianza.
  - key: factores
    title: El mismo trago, distinta tasa
    body: |
      Dos personas pueden beber exactamente lo mismo y marcar tasas muy distintas. Además de la cantidad, influyen:

      | Factor | La tasa sube más |
      | --- | --- |
      | Peso | Si pesas menos |
      | Sexo | En mujeres, por lo general, aun a igual peso |
      | Ritmo | Si bebes en poco tiempo |
      | Comida | Con el estómago vacío |
      | Mezcla | Con bebidas gaseosas, que aumentan la absorción |

      Comer antes o mientras bebes reduce el alcohol que pasa del estómago a la sangre, y beber despacio le da tiempo al cuerpo para eliminar una parte. Ninguna de las dos cosas te deja en condiciones de conducir.

      La edad también cuenta: los efectos son más intensos en menores de 18 años y en mayores de 65. Y son más peligrosos en **principiantes**, que aún no tienen automatizados los movimientos de la conducción.

      > Con tantos factores, contar copas no permite predecir tu alcoholemia.
  - key: curva
    title: Sube rápido y baja lento
    body: |
      El alcohol se detecta en la sangre a los **5 minutos** de beberlo. La tasa sube con rapidez y llega a su máximo, la *meseta*, cerca de **una hora después**. Si sales apenas terminas la copa, tu peor momento llegará en el camino.

      ![Curva de la tasa de alcohol: sube rápido, llega al máximo una hora después de beber y baja despacio durante muchas horas](c4-curva-alcoholemia)

      La bajada es mucho más lenta. Una persona sana de 70 kilos elimina, en promedio, **entre 0,10 y 0,15 g/l por hora**. Desde 1,2 g/l necesita de 8 a 12 horas para llegar a cero, y tu cuerpo puede tardar más.

      Ese ritmo es constante y **nada lo acelera**:

      - ni el café ni los dulces;
      - ni una ducha fría;
      - ni el ejercicio ni un cigarrillo.

      Dormir tampoco lo apura. Después de una fiesta y unas pocas horas de sueño, puedes despertar con bastante alcohol en la sangre.
concepts:
  - id: c4-tasa-segura
    title: Alcohol y riesgo de siniestro
    rule: La única tasa segura es cero; el riesgo de siniestro se duplica entre 0,3 y 0,5 g/l y se quintuplica entre 0,5 y 0,8 g/l.
    source: pp. 50-51
    page: tasa-segura
    doublePoint: true
    questions:
      - variation: 1
        situation: true
        text: Tras una cerveza marcas 0,2 g/l en un alcotest personal. ¿Qué indica ese resultado sobre tu capacidad para conducir?
        answer: Que ya está alterada sin que llegues al rango sancionado
        wrong:
          - text: Que sigue intacta mientras no pases de 0,3 g/l
            note: Sobre 0,3 g/l empiezan las sanciones; los efectos aparecen desde 0,1 g/l.
          - text: Que ya está alterada y arriesgas una suspensión
            note: La conducción bajo la influencia del alcohol se sanciona desde 0,31 g/l.
        explanation: Que una tasa no se sancione no la hace segura. Con 0,1 g/l ya aumenta la confianza y baja la prudencia.
      - variation: 2
        situation: true
        text: Un amigo quiere manejar con 0,6 g/l de alcohol en la sangre. Comparado con no haber bebido, ¿cuánto mayor es su riesgo de siniestro?
        answer: Cinco veces
        wrong:
          - text: Dos veces
            note: El doble corresponde a una tasa entre 0,3 y 0,5 g/l.
          - text: Tres veces
            note: El riesgo crece más rápido que la tasa, y en ese tramo ya es mayor.
        explanation: Entre 0,5 y 0,8 g/l el riesgo se multiplica por cinco, aunque la ley todavía no hable de ebriedad.
      - variation: 3
        text: ¿Con qué tasa de alcohol el riesgo de sufrir un siniestro es el doble que sin beber?
        answer: Entre 0,3 y 0,5 g/l
        wrong:
          - text: Entre 0,5 y 0,8 g/l
            note: En ese tramo el riesgo ya es cinco veces mayor.
          - text: Entre 0,8 y 1 g/l
            note: Eso es estado de ebriedad; el riesgo se duplica mucho antes.
        explanation: Una tasa que mucha gente considera baja ya duplica el riesgo. Por eso la única segura es cero.
  - id: c4-primeros-efectos
    title: Primeros efectos del alcohol
    rule: El alcohol deteriora la atención, el juicio, la reacción y la visión periférica antes que los movimientos, es decir, antes de que lo notes.
    source: p. 51
    page: efectos
    doublePoint: true
    questions:
      - variation: 1
        text: ¿Cuál de estas capacidades deteriora primero el alcohol?
        answer: La de interpretar y decidir
        wrong:
          - text: La de coordinar manos y pies
            note: La parte motriz se afecta después que las funciones mentales.
          - text: La de enfocar la vista
            note: El enfoque falla con concentraciones más altas.
        explanation: Los primeros efectos son psicológicos. Cuando notas torpeza, tu juicio lleva rato alterado.
      - variation: 2
        situation: true
        text: Después de dos copas de vino lees sin problema un letrero lejano y concluyes que tu vista está intacta. ¿Qué es lo que no notas?
        answer: Que captas menos a los lados
        wrong:
          - text: Que ya estás viendo un poco doble
            note: La visión doble aparece con tasas más altas, y sí se nota.
          - text: Que confundes los colores del semáforo
            note: La alteración de los colores es un efecto propio de la marihuana.
        explanation: Con unos tragos la visión directa puede seguir bien mientras la periférica disminuye, y descubres tarde lo que viene por el costado.
      - variation: 3
        situation: true
        text: En un asado, tu cuñado bebió y, para probar que puede manejar, camina por una línea sin tambalearse. ¿Por qué no sirve esa prueba?
        answer: Porque el juicio falla antes que los movimientos
        wrong:
          - text: Porque el equilibrio falla primero y vuelve pronto
            note: Lo primero que falla es la mente; la parte motriz se afecta después.
          - text: Porque el alcohol tarda una hora en llegar a la sangre
            note: Llega en unos 5 minutos; lo que tarda una hora es la tasa máxima.
        explanation: La atención, la reacción y el juicio se deterioran antes que la parte motriz, así que se puede caminar derecho y conducir mal.
  - id: c4-factores-alcoholemia
    title: De qué depende la alcoholemia
    rule: Con la misma cantidad de alcohol, la tasa sube más con menor peso, en mujeres, al beber rápido, sin comer o mezclando con gaseosas.
    source: pp. 52-53
    page: factores
    doublePoint: true
    questions:
      - variation: 1
        situation: true
        text: Camila y Diego pesan lo mismo, comieron igual y tomaron dos copas en el mismo rato. ¿Qué resultado es más probable en un control?
        answer: Camila marca más que Diego
        wrong:
          - text: Diego marca más que Camila
            note: Las diferencias fisiológicas tienden a elevar más la tasa en las mujeres.
          - text: Los dos marcan lo mismo
            note: El peso y la cantidad no son los únicos factores; el sexo también influye.
        explanation: A igual peso y consumo, es más probable que una mujer alcance una alcoholemia más alta que un hombre.
      - variation: 2
        situation: true
        text: En una fiesta te ofrecen la misma medida de pisco, pero mezclada con bebida gaseosa «para que pegue menos». ¿Qué hace la gaseosa?
        answer: Aumenta la absorción del alcohol
        wrong:
          - text: Disminuye la absorción del alcohol
            note: Eso lo hace la comida; el gas tiene el efecto contrario.
          - text: Cambia solo el sabor del trago
            note: Además del sabor, cambia cómo pasa el alcohol a la sangre.
        explanation: Las bebidas carbonatadas favorecen que el estómago absorba el alcohol, aunque el trago se sienta más suave.
      - variation: 3
        text: Tres hombres beben tres cervezas cada uno. ¿Quién alcanzará probablemente la tasa de alcohol más alta?
        answer: El de 60 kilos que las toma en una hora
        wrong:
          - text: El de 90 kilos que las toma en una hora
            note: A igual cantidad y ritmo, un cuerpo más pesado alcanza una tasa menor.
          - text: El de 60 kilos que las toma en cuatro horas
            note: Al beber despacio, su cuerpo elimina una parte antes de recibir más.
        explanation: Un peso bajo y un consumo rápido se suman, porque el alcohol se reparte en menos cuerpo y no hay tiempo para eliminarlo.
  - id: c4-curva-alcoholemia
    title: La curva de alcoholemia
    rule: El alcohol aparece en la sangre a los 5 minutos, llega a su máximo cerca de una hora después de beber y luego baja lentamente.
    source: p. 52
    page: curva
    doublePoint: true
    questions:
      - variation: 1
        text: ¿Qué gráfico muestra cómo cambia la tasa de alcohol en la sangre con el paso de las horas?
        picture: c4-tres-curvas
        alt: Tres curvas. La A sube lento y baja rápido, la B sube rápido y baja lento, y la C sube y baja al mismo ritmo
        answer: El gráfico B
        wrong:
          - text: El gráfico A
            note: Es al revés, porque el alcohol entra a la sangre en minutos y tarda horas en salir.
          - text: El gráfico C
            note: El cuerpo elimina el alcohol mucho más despacio de lo que lo absorbe.
        explanation: La tasa llega al máximo cerca de una hora después de beber y luego baja apenas entre 0,10 y 0,15 g/l por hora.
      - variation: 2
        situation: true
        text: A las 22:00 te tomas un trago al seco y no bebes más. ¿Cerca de qué hora tendrás la tasa de alcohol más alta?
        answer: A las 23:00
        wrong:
          - text: A las 22:10
            note: A esa hora el alcohol ya se detecta, pero la tasa sigue subiendo.
          - text: A la 01:00
            note: Tres horas después, la tasa ya lleva un buen rato bajando.
        explanation: En promedio, el máximo llega una hora después de beber. Salir de inmediato no te libra del efecto, sino que lo traslada al camino.
      - variation: 3
        situation: true
        text: Una amiga se toma un pisco sour de un trago y parte enseguida. Diez minutos después va manejando. ¿Cómo está su tasa de alcohol?
        answer: Ya es detectable, y seguirá subiendo
        wrong:
          - text: Ya llegó a su máximo, y tardará horas en bajar
            note: El máximo llega cerca de una hora después de beber.
          - text: Aún está en cero, y subirá de golpe
            note: Bastan 5 minutos para que el alcohol se detecte en la sangre.
        explanation: El alcohol pasa a la sangre en unos 5 minutos y sigue aumentando durante cerca de una hora.
  - id: c4-eliminacion-alcohol
    title: Cómo se elimina el alcohol
    rule: El cuerpo elimina en promedio entre 0,10 y 0,15 g/l de alcohol por hora, a un ritmo constante que nada acelera.
    source: p. 52
    page: curva
    doublePoint: true
    questions:
      - variation: 1
        situation: true
        text: Bebiste en un almuerzo. Horas después tomas un café cargado y sales a trotar. ¿Cómo cambia el ritmo al que baja tu tasa de alcohol?
        answer: Sigue igual que antes
        wrong:
          - text: Se acelera durante un rato
            note: Ni el café ni el ejercicio lo aceleran, ni siquiera un poco.
          - text: Se hace un poco más lento
            note: El ritmo es constante; estos remedios caseros no lo cambian.
        explanation: El cuerpo metaboliza el alcohol a un ritmo constante. Lo único que baja la tasa es el paso del tiempo.
      - variation: 2
        situation: true
        text: Pesas 70 kilos y a las 03:00 te acuestas con tu tasa en su máximo, 1,2 g/l. ¿Con cuánto es probable que despiertes a las 08:00?
        answer: Con cerca de 0,6 g/l
        wrong:
          - text: Con cerca de 0,2 g/l
            note: Para eso tendrías que eliminar 0,2 g/l por hora, más que el promedio.
          - text: Con 0 g/l
            note: Llegar a cero desde esa tasa toma de 8 a 12 horas.
        explanation: En cinco horas se eliminan entre 0,5 y 0,75 g/l. Despertarías todavía bajo la influencia del alcohol.
      - variation: 3
        text: ¿Cuánto baja en una hora la tasa de alcohol de una persona sana de peso promedio?
        answer: Entre 0,10 y 0,15 g/l
        wrong:
          - text: Entre 0,30 y 0,35 g/l
            note: Es más del doble del ritmo real, y te haría volver al volante demasiado pronto.
          - text: Entre 0,01 y 0,05 g/l
            note: La eliminación es lenta, pero no tanto.
        explanation: A ese ritmo hacen falta varias horas para eliminar unos pocos tragos. Además es un promedio, y tu cuerpo puede ser más lento.
