id: t4-drogas
title: Drogas
pages:
  - key: todas-las-drogas
    title: Ninguna droga es compatible
    body: |
      Unas drogas adormecen y otras aceleran, pero tienen algo en común: **todas actúan sobre el cerebro**. Pueden alterar la percepción, la atención, el equilibrio, la coordinación y el tiempo de reacción, es decir, todo lo que usas para conducir.

      La marihuana, la cocaína, el éxtasis y la pasta base comparten tres efectos al volante:

      - cuesta **calcular las distancias**;
      - falta concentración y aumentan las **distracciones**;
      - se **altera la percepción** del entorno.

      La intensidad y la duración cambian con la sustancia, la cantidad y el historial de quien consume, así que no hay una dosis ni un plazo en los que puedas confiar. Además, generan dependencia.

      Conducir bajo sus efectos es un delito, y la licencia se suspende por **2 años**, igual que por ebriedad.

      > Si consumiste cualquier droga, no conduzcas. Esperar a que el efecto baje, o incluso a dejar de sentirlo, **no garantiza** que puedas hacerlo con seguridad.
  - key: marihuana
    title: Marihuana
    body: |
      Circula la idea de que con marihuana se maneja «más relajado» y, por lo tanto, mejor. Esa calma es justamente el problema. La marihuana es una droga **depresora y alucinógena**, no un estimulante: frena el sistema nervioso y deforma lo que percibes.

      Sus efectos aparecen rápido y varían con la dosis, el tipo de marihuana y tu estado físico y de ánimo. Al volante:

      - **Reaccionas más tarde**, y por eso el auto recorre más metros antes de detenerse.
      - Percibes mal el **tiempo, el espacio y la velocidad**, así que te equivocas al calcular distancias.
      - Cambia tu percepción del entorno, incluidos los **colores**.
      - Te cuesta concentrarte y te distraes con facilidad.
      - Sientes una fuerte **somnolencia**.

      Ir más despacio no compensa nada de esto, porque ya no puedes confiar en tu propia idea de qué tan rápido vas ni de cuánto espacio te queda.
  - key: estimulantes
    title: Cocaína, pasta base y éxtasis
    body: |
      Estas drogas hacen que la persona se sienta despierta y capaz, mientras conduce peor.

      ### Cocaína

      Es un **estimulante**. Vuelve la conducción **competitiva, agresiva e impulsiva**. Quien la consume sobrestima sus capacidades y acepta más riesgos, aunque en realidad se concentra menos.

      ### Pasta base

      Es una forma de cocaína que se fuma. Actúa en segundos y el efecto dura minutos. Tiene cuatro etapas, **todas de alto riesgo** para conducir:

      1. Euforia, con una falsa sensación de capacidad.
      2. Disforia, con angustia y tristeza.
      3. Consumo sin pausa, para evitar la disforia.
      4. Psicosis y alucinaciones.

      Además causa descoordinación, mareos y temblores.

      ### Éxtasis

      Ataca en especial la **visión**: aumenta la sensibilidad a la luz y el encandilamiento, nubla la vista y produce ilusiones, como **destellos a los lados**, que pueden provocar un volantazo para esquivar algo que no existe. También trae desconcentración y ansiedad. Cuando el efecto pasa, llega un período de **agotamiento físico y mental**.
concepts:
  - id: c4-drogas-cerebro
    title: Drogas y conducción
    rule: Todas las drogas alteran el cerebro y la conducción, y esperar a que pase el efecto no garantiza conducir con seguridad.
    source: pp. 53, 55
    page: todas-las-drogas
    questions:
      - variation: 1
        text: ¿Qué efecto al volante comparten la marihuana, la cocaína, el éxtasis y la pasta base?
        answer: La dificultad para calcular distancias
        wrong:
          - text: La agresividad hacia los demás
            note: Es propia de la cocaína, el éxtasis y la pasta base, pero no de la marihuana.
          - text: La somnolencia al poco rato
            note: La produce la marihuana; las otras tres activan a quien las consume.
        explanation: Sean depresoras o estimulantes, todas actúan sobre el cerebro y alteran la percepción del entorno y la concentración.
      - variation: 2
        situation: true
        text: Una amiga consumió una droga en una fiesta y piensa manejar esa noche, cuando se le pase. ¿Qué falla en su plan?
        answer: Que el fin del efecto no le garantiza nada
        wrong:
          - text: Que debe sumar dos horas de margen tras el efecto
            note: No hay un plazo seguro, porque el efecto depende de la droga, la dosis y la persona.
          - text: Que antes debe comer y dormir media hora
            note: Una siesta corta sirve contra el sueño común, pero no anula lo que hace una droga.
        explanation: Todo consumo implica un riesgo, incluso cuando el efecto parece haber pasado. Debe volver de otra manera.
      - variation: 3
        situation: true
        text: Un conocido sabe que la marihuana es depresora y la cocaína, estimulante. Te pregunta qué le hacen a la concentración. ¿Qué le respondes?
        answer: La primera la reduce, y la segunda también la reduce
        wrong:
          - text: La primera la reduce, y la segunda la vuelve excesiva
            note: Con cocaína la persona se siente alerta, pero se distrae con más facilidad.
          - text: La primera la fija en el camino, y la segunda la dispersa
            note: Con marihuana también cuesta mantener la concentración.
        explanation: Sentirse despierto no es lo mismo que estar atento. Las drogas estimulantes también dificultan la concentración.
  - id: c4-marihuana
    title: Marihuana
    rule: La marihuana es depresora y alucinógena; alarga la reacción, da sueño y altera la percepción del tiempo, el espacio y la velocidad.
    source: p. 53
    page: marihuana
    questions:
      - variation: 1
        text: Por su acción sobre el sistema nervioso, ¿qué tipo de droga es la marihuana?
        answer: Depresora y alucinógena
        wrong:
          - text: Estimulante y alucinógena
            note: No es un estimulante, pues da sueño y hace más lenta la reacción.
          - text: Depresora, no alucinógena
            note: También es alucinógena, ya que altera la percepción de colores, tiempo y espacio.
        explanation: Frena el sistema nervioso y, a la vez, deforma lo que percibes. Las dos cosas perjudican la conducción.
      - variation: 2
        situation: true
        text: Un conductor que fumó marihuana va a 50 km/h cuando se le cruza un perro. Frena a fondo. Comparado con ir sin haber consumido, ¿qué cambia?
        answer: Recorre más metros antes de empezar a frenar
        wrong:
          - text: Recorre más metros con el freno ya pisado
            note: Ese tramo depende de la velocidad, el auto y el pavimento, que son los mismos.
          - text: Frena antes y con más brusquedad
            note: La marihuana retrasa la reacción en vez de adelantarla.
        explanation: La marihuana alarga el tiempo de reacción, y con él aumenta la distancia total de detención.
      - variation: 3
        situation: true
        text: Vas de acompañante y notas que quien conduce tiene mucho sueño, reacciona tarde y dice que los colores se ven raros. ¿Con qué droga calzan esos signos?
        answer: Con la marihuana
        wrong:
          - text: Con el éxtasis
            note: Sus signos típicos son el encandilamiento, los destellos y la visión borrosa.
          - text: Con la pasta base
            note: Al consumirla aparece euforia y disminuye el sueño.
        explanation: La somnolencia y la lentitud vienen de su efecto depresor, y el cambio en los colores, de su efecto alucinógeno.
  - id: c4-cocaina
    title: Cocaína y pasta base
    rule: La cocaína y la pasta base dan una falsa sensación de capacidad y vuelven la conducción competitiva, impulsiva y distraída.
    source: pp. 53-55
    page: estimulantes
    questions:
      - variation: 1
        text: ¿Qué forma de conducir es típica de quien consumió cocaína?
        answer: Competitiva e impulsiva
        wrong:
          - text: Insegura y llena de dudas
            note: La cocaína infla la confianza en vez de quitarla.
          - text: Rápida y muy concentrada
            note: La concentración disminuye, aunque la persona sienta lo contrario.
        explanation: Es un estimulante que lleva a sobrestimar la propia capacidad, a competir con los demás y a aceptar más riesgos.
      - variation: 2
        situation: true
        text: Un conductor consume cocaína para aguantar un viaje nocturno a Antofagasta y siente que maneja mejor que nunca. ¿Qué ocurre en realidad?
        answer: Se siente más despierto, pero se concentra menos
        wrong:
          - text: Se concentra mejor, pero se vuelve más agresivo
            note: La agresividad es real, pero la concentración disminuye.
          - text: Percibe bien el entorno, pero actúa por impulso
            note: La impulsividad es real, pero la percepción también se altera.
        explanation: La sensación de dominio es parte del efecto de la droga. Sus capacidades bajan mientras su confianza sube.
      - variation: 3
        text: El consumo de pasta base pasa por cuatro etapas. ¿Qué hace peligrosa al volante la primera de ellas?
        answer: Una falsa sensación de capacidad
        wrong:
          - text: Una fuerte sensación de angustia
            note: La angustia es propia de la segunda etapa, la disforia.
          - text: Una pérdida del contacto con la realidad
            note: Eso ocurre en la última etapa, la de psicosis y alucinaciones.
        explanation: El riesgo es alto en las cuatro etapas. En la primera, la euforia, la persona se siente más capaz justo cuando lo es menos.
  - id: c4-extasis
    title: Éxtasis
    rule: El éxtasis provoca encandilamiento, ilusiones ópticas y visión borrosa, y deja agotamiento cuando pasa su efecto.
    source: p. 54
    page: estimulantes
    questions:
      - variation: 1
        situation: true
        text: A la salida de una fiesta, un conductor da un volantazo para esquivar unos destellos que vio de reojo y que no existen. ¿De qué sustancia es típico ese efecto?
        answer: Del éxtasis
        wrong:
          - text: Del alcohol
            note: El alcohol reduce lo que captas de reojo y, en tasas altas, causa visión doble.
          - text: De la cocaína
            note: Lo típico de la cocaína es la conducción agresiva y el exceso de confianza.
        explanation: El éxtasis produce ilusiones ópticas en los bordes del campo visual, que llevan a maniobras evasivas bruscas.
      - variation: 2
        text: ¿Por qué el éxtasis es especialmente peligroso al conducir de noche?
        answer: Porque las luces de otros autos encandilan más
        wrong:
          - text: Porque los ojos pierden sensibilidad a la luz
            note: Ocurre lo contrario, ya que la sensibilidad a la luz aumenta.
          - text: Porque da sueño apenas se consume
            note: El agotamiento llega después, cuando el efecto termina.
        explanation: Esta droga aumenta la sensibilidad a la luz, así que cada foco de frente puede dejarte sin ver.
      - variation: 3
        situation: true
        text: Un amigo tomó éxtasis anoche. Hoy ya no siente el efecto y quiere manejar de vuelta desde Viña del Mar. ¿Qué es esperable en ese momento?
        answer: Un período de agotamiento físico y mental
        wrong:
          - text: El comienzo de las ilusiones ópticas
            note: Los destellos y la visión borrosa son parte del efecto, no de lo que viene después.
          - text: Un rebote de euforia y ganas de competir
            note: La activación es propia del efecto; al terminar llega lo contrario.
        explanation: Al desaparecer los síntomas del éxtasis llega un período de agotamiento, que tampoco permite conducir con seguridad.
