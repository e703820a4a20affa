id: t3-entorno
title: Compartir la vía
pages:
  - key: confianza
    title: Un acuerdo entre desconocidos
    body: |
      Desde el volante ves «un camión», «una bici», «el auto lento». Pero en cada uno va alguien. El **entorno vial** es mucho más que calles y carreteras: es un **espacio de convivencia social**, y el tránsito son **las personas** que lo usan. Peatones y ciclistas, los más vulnerables, pertenecen a él tanto como tú.

      Ese espacio funciona gracias a un acuerdo. En un camino de doble sentido te cruzas, a un par de metros, con alguien que no conoces. No frenas, porque esperas que se quede en su pista. Esa persona espera lo mismo de ti.

      ![Dos autos se cruzan en un camino de doble sentido, cada uno por su pista](c3-doble-sentido)

      Es el **principio de confianza**: cada cual cuenta con que el resto cumplirá las normas. Sin él, nadie se atrevería a pasar con luz verde.

      Quien se salta una luz roja sabe perfectamente qué significa. Aunque no lo vea Carabineros y no choque, **debilita esa confianza** y abre la puerta a un siniestro.

      > Librarte del parte no es librarte de las consecuencias.
  - key: precaucion
    title: Confía, pero prepárate
    body: |
      La confianza te permite salir a la calle. La **precaución** te permite volver. Es el **principio fundamental de la conducción**, y consiste en admitir que cualquier persona, también tú, puede equivocarse.

      En la práctica se llama **conducir a la defensiva**. No es manejar con miedo ni detenerse en cada luz verde. Es usar tu preferencia mirando lo que pasa, con una salida preparada por si alguien falla.

      ### Ver y ser visible

      Un error ajeno muy peligroso es no verte. Por eso, **nunca des por hecho que notaron tu presencia**.

      ![Un auto sale marcha atrás de un estacionamiento. Un camión le tapa la vista del auto que se acerca](c3-no-te-ve)

      Que tú veas a alguien no significa que esa persona te vea. Tampoco lo prueba que esté detenida, que gire la cabeza hacia tu lado o que lleves las luces encendidas.

      Tu defensa tiene dos mitades, y necesitas ambas:

      - **Ver:** busca a los demás antes de que se crucen en tu camino.
      - **Ser visible:** ubícate donde puedan verte, usa tus luces y señaliza.
  - key: solidaridad
    title: La mejor virtud al volante
    body: |
      Una camioneta empieza a adelantarte en un camino rural. Podrías pensar que es asunto suyo. O podrías **dejarle espacio** delante de ti para que vuelva pronto a la pista. Te cuesta dos segundos y los protege a ambos.

      Eso es la **solidaridad**, la mejor virtud de quien conduce: hacerle más fácil el camino a otra persona. Se ve en gestos concretos:

      - Ceder el paso.
      - Dejar lugar para que te adelanten.
      - Tener consideración con peatones y ciclistas.

      No la confundas con las otras dos ideas de este capítulo:

      | Idea | Qué es | Qué piensas |
      | --- | --- | --- |
      | Confianza | La base de las reglas | «Cumplirá su parte» |
      | Precaución | El principio fundamental | «Puede fallar» |
      | Solidaridad | La mejor virtud | «Le doy una mano» |

      Las tres piden la misma actitud: segura, responsable y **tranquila**. Si conviertes cada viaje en una rabia o una angustia, conduces peor. Y educar a los demás, cerrándoles el paso o marcándoles el ritmo, no es tu tarea.
  - key: claves
    title: Las claves de cada viaje
    body: |
      ¿A qué velocidad hay que ir? El letrero te da un máximo, no una respuesta. La **velocidad adecuada** es la que te deja **mantener el control del auto y reaccionar a tiempo** ante un imprevisto.

      Cambia con el clima, el entorno y el pavimento: en una calle de adoquines mojados, 40 km/h puede ser demasiado. Lo que no la cambia es tu atraso ni el ritmo de los demás. Si vas tarde, llegarás tarde; tómate el tiempo que el viaje necesite.

      Las demás claves caben en dos listas.

      ### Antes de partir

      - Conduce solo si estás bien de cuerpo y de ánimo.
      - Ten el vehículo en perfecto funcionamiento.
      - Ponte el cinturón y comprueba que tus acompañantes también lo lleven.

      ### En el camino

      - Dedica toda tu atención a conducir.
      - Guarda una distancia prudente de vehículos y personas.
      - Conoce las normas y respétalas.
      - Trata a los demás con amabilidad.

      > Hazte esta pregunta: si algo apareciera ahora, ¿alcanzaría a reaccionar? Si dudas, vas muy rápido.
concepts:
  - id: c3-entorno-vial
    title: El entorno vial
    rule: El entorno vial es un espacio de convivencia social, y el tránsito son todas las personas que lo usan, incluidos peatones y ciclistas.
    source: pp. 34-35
    page: confianza
    questions:
      - variation: 1
        text: Además de calles y carreteras, ¿qué es el entorno vial?
        answer: Un espacio de convivencia social
        wrong:
          - text: El paisaje y el clima que rodean la ruta
            note: Influyen en la conducción, pero el entorno vial se define por las personas que lo comparten.
          - text: El conjunto de señales y semáforos
            note: Son parte de la infraestructura, y el entorno vial es mucho más que eso.
        explanation: Los vehículos los conducen personas y las calles las usan personas. La vía es un lugar donde se vive con otros.
      - variation: 2
        situation: true
        text: Vas por Ñuñoa y tu copiloto reclama que los ciclistas y los peatones «estorban el tránsito». ¿Qué lugar ocupan ellos en realidad?
        answer: Son parte del tránsito, y la más expuesta
        wrong:
          - text: Son visitas en la vía, y hay que protegerlos
            note: Hay que cuidarlos, pero no son visitas; integran la circulación.
          - text: Son usuarios con prioridad en cualquier calle
            note: Merecen especial cuidado, pero también tienen normas que cumplir y pasos que ceder.
        explanation: El tránsito no son los autos, sino las personas que usan la vía. Peatones y ciclistas son sus integrantes más vulnerables.
      - variation: 3
        situation: true
        text: Desde una pasarela miras la Alameda en hora punta. Para la convivencia vial, ¿qué es «el tránsito» en esa escena?
        answer: Las personas, vayan a pie o en algún vehículo
        wrong:
          - text: Los vehículos, tengan motor o no lo tengan
            note: Deja fuera a quienes caminan, y olvida que cada vehículo lo lleva una persona.
          - text: Las pistas y las reglas que las ordenan
            note: Las vías y las reglas están al servicio del tránsito, pero no son el tránsito.
        explanation: Ver personas en vez de máquinas cambia el trato. Por eso el entorno vial se entiende como un espacio social.
  - id: c3-confianza
    title: Lo que esperas del resto
    rule: Por el principio de confianza, cada persona espera que las demás cumplan las normas. Toda infracción lo debilita, aunque nadie la sancione.
    source: p. 34
    page: confianza
    questions:
      - variation: 1
        situation: true
        text: Sigues tu marcha aunque el otro auto pasará muy cerca, porque cuentas con que no invadirá tu pista. ¿En qué principio te apoyas?
        picture: c3-doble-sentido
        alt: Tu auto y otro se acercan en sentidos opuestos por un camino de dos pistas
        answer: En el de confianza
        wrong:
          - text: En el de precaución
            note: La precaución es prepararte por si el otro falla, no contar con que cumpla.
          - text: En el de prioridad
            note: Aquí nadie cede el paso; cada uno espera que el otro respete su pista.
        explanation: Circular es posible porque cada persona espera que las demás hagan su parte. Sin esa confianza nadie saldría a la calle.
      - variation: 2
        situation: true
        text: Ves a un taxista pasarse una luz roja. No choca con nadie y no hay carabineros ni cámaras. ¿Qué efecto tiene lo que hizo?
        answer: Hace que los demás se fíen menos de su luz verde
        wrong:
          - text: Deja en evidencia que le falta estudiar las señales
            note: Quien se pasa una luz roja sabe lo que significa; no es un problema de conocimiento.
          - text: Ninguno esta vez, aunque puede volverse un mal hábito
            note: Ya tuvo un efecto, porque debilitó la confianza de quienes comparten la vía.
        explanation: El tránsito se ordena porque cada cual espera que el resto cumpla. Cada infracción desgasta esa confianza, con parte o sin él.
      - variation: 3
        text: En el tránsito rige el «principio de confianza». ¿En qué se confía?
        answer: En que las demás personas respetarán las normas
        wrong:
          - text: En la propia capacidad para conducir bien
            note: Eso es seguridad en ti; el principio habla de lo que esperas del resto.
          - text: En que los demás sabrán esquivar tus errores
            note: Se espera que cada cual cumpla su papel, no que cubra el tuyo.
        explanation: Esperas que los otros respeten su pista, el semáforo y tu preferencia, y ellos esperan lo mismo de ti.
  - id: c3-precaucion
    title: El principio fundamental
    rule: La precaución es el principio fundamental de la conducción. Admite que cualquiera puede equivocarse y conduce a la defensiva.
    source: p. 35
    page: precaucion
    questions:
      - variation: 1
        text: ¿Cuál es el principio fundamental en la conducción de un vehículo?
        answer: La precaución
        wrong:
          - text: La solidaridad
            note: Es la mejor virtud al volante, pero el principio fundamental es otro.
          - text: La confianza
            note: Sostiene las reglas, pero no te protege cuando alguien falla.
        explanation: Todas las personas pueden equivocarse. La precaución te prepara para que ese error no termine en un siniestro.
      - variation: 2
        situation: true
        text: Te acercas a un cruce de Rancagua con luz verde y la pista despejada. ¿Qué es conducir a la defensiva en ese momento?
        answer: Avanzar atento, por si alguien no se detiene en su roja
        wrong:
          - text: Detenerte un instante y mirar bien antes de cruzar
            note: Parar con luz verde y sin motivo sorprende a quien viene detrás.
          - text: Cruzar la esquina lo antes posible
            note: Apurarte te deja menos margen si otra persona se equivoca.
        explanation: Conducir a la defensiva no es renunciar a tu preferencia. Es usarla sabiendo que otra persona puede fallar.
      - variation: 3
        situation: true
        text: Una amiga cumple todas las normas y te pregunta qué más le pide la conducción a la defensiva. ¿Qué le respondes?
        answer: Contar siempre con los errores ajenos
        wrong:
          - text: Ceder su preferencia cada vez que vea otro auto
            note: Ir a la defensiva es usar la preferencia con atención, no renunciar a ella.
          - text: Circular muy por debajo de la velocidad máxima
            note: Ir lento no reemplaza estar pendiente de lo que hacen los demás.
        explanation: Cumplir las normas no te protege de los errores ajenos, que no avisan. Por eso la precaución es permanente.
  - id: c3-ver-y-ser-visible
    title: Tu presencia en la vía
    rule: Procura ver y ser visible, y nunca des por hecho que las demás personas notaron tu presencia.
    source: p. 35
    page: precaucion
    questions:
      - variation: 1
        situation: true
        text: Un conductor espera para salir de una bencinera y gira la cabeza hacia ti, que te acercas por la avenida. ¿Cómo sigues?
        answer: Avanzas listo para frenar, como si no te hubiera visto
        wrong:
          - text: Enciendes las luces, y así sabes que te vio
            note: Las luces te hacen más visible, pero no prueban que te haya notado.
          - text: Te fijas en si sigue quieto, y así sabes que te vio
            note: Puede estar detenido por otro motivo y partir justo cuando pasas.
        explanation: Se puede mirar hacia un lugar sin notar lo que viene. Acércate con una salida preparada por si avanza.
      - variation: 2
        situation: true
        text: Alcanzas a ver la cola del auto A, que retrocede despacio hacia tu pista. ¿Qué debes suponer?
        picture: c3-no-te-ve
        alt: Tu auto avanza por una calle. Más adelante, pasado un camión estacionado, el auto A sale marcha atrás
        answer: Que seguirá saliendo, porque no te ha visto
        wrong:
          - text: Que va despacio porque ya te vio y te espera
            note: Lo más probable es que vaya despacio porque no ve nada.
          - text: Que se detendrá, porque la preferencia es tuya
            note: Nadie respeta la preferencia de un auto que no ha visto.
        explanation: Que tú veas un auto no significa que su conductor te vea. Aquí el camión le tapa la calle.
      - variation: 3
        situation: true
        text: Atardece. Un conductor va atento y dice que aún no enciende las luces porque ve perfectamente. ¿Qué clave de la conducción olvida?
        answer: Que los demás lo vean a él
        wrong:
          - text: Que debe evitar cansar la vista
            note: El problema principal no es su vista, sino que el resto puede no notarlo.
          - text: Que debe alumbrar bien las señales
            note: Eso sigue siendo parte de ver; le falta la otra mitad, ser visible.
        explanation: La prevención tiene dos mitades, ver y ser visible. De poco sirve que él vea a todos si nadie lo ve venir.
  - id: c3-solidaridad
    title: La mejor virtud
    rule: La solidaridad es la mejor virtud al conducir. Se practica al ceder el paso, dejar espacio a quien adelanta y cuidar a los usuarios vulnerables.
    source: p. 35
    page: solidaridad
    questions:
      - variation: 1
        text: ¿Cuál se considera la mejor virtud que puede tener una persona al volante?
        answer: La solidaridad
        wrong:
          - text: La paciencia
            note: Ayuda a esperar, pero la mejor virtud va más allá y le facilita el camino al resto.
          - text: La disciplina
            note: Cumplir las normas es el mínimo; la armonía pide además ayudar a los otros.
        explanation: Ceder el paso, dejar espacio y cuidar a los más expuestos son los gestos que hacen funcionar en armonía el entorno vial.
      - variation: 2
        situation: true
        text: El auto A te está adelantando. ¿Qué haces para actuar con solidaridad?
        picture: c3-te-adelantan
        alt: Vas detrás de un camión en un camino de doble sentido. El auto A avanza a tu lado por la pista contraria
        answer: Te separas del camión para hacerle espacio
        wrong:
          - text: Conservas tu distancia para no confundirlo
            note: Así no le queda lugar para volver, y pasa más tiempo en la pista contraria.
          - text: Sigues por la berma para dejarle toda la pista
            note: La berma no es para circular; lo que necesita es un espacio delante de ti.
        explanation: Dejar lugar a quien te adelanta acorta su paso por la pista contraria. Pierdes un par de segundos y quedan todos más seguros.
      - variation: 3
        situation: true
        text: En un mismo viaje haces tres cosas correctas. ¿Cuál es un ejemplo de solidaridad?
        answer: Dejar entrar a un auto que espera en un taco
        wrong:
          - text: Bajar la velocidad cuando empieza a llover
            note: Eso es precaución, porque te adaptas a un riesgo.
          - text: Detenerte ante un PARE en una calle vacía
            note: Eso es cumplir una norma, lo que sostiene la confianza.
        explanation: La solidaridad es hacerle más fácil el camino a otra persona, incluso cuando nada te obliga.
  - id: c3-velocidad-adecuada
    title: La velocidad adecuada
    rule: La velocidad adecuada es la que te permite mantener el control y reaccionar a tiempo ante un imprevisto, tengas prisa o no.
    source: p. 35
    page: claves
    doublePoint: true
    questions:
      - variation: 1
        text: ¿Cómo sabes que tu velocidad es la adecuada?
        answer: Alcanzarías a frenar ante un imprevisto
        wrong:
          - text: Vas por debajo del máximo que indica la señal
            note: El máximo legal puede ser demasiado para el clima, el pavimento o el entorno.
          - text: Llevas el mismo ritmo que el resto
            note: Los demás también pueden ir demasiado rápido.
        explanation: La medida no es un número fijo. Es conservar el control del auto y el tiempo para reaccionar.
      - variation: 2
        situation: true
        text: Bajas a 40 km/h por una calle de adoquines mojados, con máxima de 50. En cada curva el auto se desliza un poco. ¿Cómo es tu velocidad?
        answer: Inadecuada, porque no tienes todo el control
        wrong:
          - text: Adecuada, porque dejas un margen de seguridad
            note: Ir 10 km/h bajo el máximo no sirve de nada si el auto se desliza.
          - text: Inadecuada, porque con lluvia la máxima es la mitad
            note: No existe esa regla; debes bajar cuanto haga falta para dominar el auto.
        explanation: La velocidad se adapta al clima y al pavimento. Si el auto no te obedece del todo, vas muy rápido, diga lo que diga el letrero.
      - variation: 3
        situation: true
        text: Vas con atraso al aeropuerto, con neblina, a 50 km/h por una ruta de máxima 100. Dominas el auto y podrías parar dentro de lo que ves. ¿Es adecuada tu velocidad?
        answer: Sí, mientras la neblina no se haga más densa
        wrong:
          - text: No, con neblina el tope es de 30 km/h
            note: No hay una cifra fija; la medida es conservar el control y poder reaccionar.
          - text: No, debes acercarte al ritmo de los demás
            note: El ritmo de los demás no cambia lo que tú alcanzas a ver.
        explanation: Es adecuada porque te deja controlar el auto y reaccionar a tiempo. Si ves menos tendrás que bajarla, y tu atraso no es motivo para subirla.
