id: t4-sueno
title: Sueño y fatiga
pages:
  - key: efectos
    title: El peligro empieza antes de dormirte
    body: |
      El sueño está detrás del 15 al 30 % de los siniestros, según datos internacionales, sobre todo en carretera. Y no hace falta quedarse dormido: con somnolencia ya conduces peor.

      - **Reaccionas más tarde.** Es típico el choque por alcance, cuando el de adelante frena y tú no llegas a hacerlo.
      - Te distraes más, decides más lento y calculas mal las velocidades.
      - Actúas en automático, como al cruzar sin fijarte en el semáforo.
      - Ves borroso y **te encandilas con más facilidad**.
      - Te irritas y **aceptas más riesgos**. Cerca del destino es común acelerar por las ganas de llegar.

      ### Los microsueños

      Son lapsos de **unos segundos** en que te duermes y te desconectas de todo. Lo más peligroso es que **pasan inadvertidos**: normalmente no sabes que ocurrieron, ni siquiera al despertar.

      > «No me he dormido en ningún momento» no es una prueba de nada. Si tienes sueño, ya estás en riesgo.
  - key: fases
    title: Cómo avisa el cansancio
    body: |
      Conducir cansa por una mezcla de esfuerzo y monotonía: los ojos trabajan sin pausa, hay ruido y pasas horas en la misma postura. El cansancio avanza por fases:

      1. **Al principio** pierdes interés en lo que pasa y te da pereza pensar. Llegan los primeros bostezos.
      2. **Después** se te seca la boca y sientes **frío**. Bostezas más, los párpados pesan y tu velocidad se vuelve irregular.
      3. **Al final** se relaja la nuca y cabeceas. A esa altura, **ninguna fuerza de voluntad** vence al sueño.

      El frío es una trampa: dan ganas de subir la calefacción, y el calor te adormece todavía más. Haz lo contrario. Deja entrar **aire fresco** mientras buscas un lugar seguro donde parar.

      El aire sirve para llegar hasta ese lugar, no para seguir el viaje.

      > No esperes a que se te cierren los ojos. El descanso tiene que llegar mucho antes.
  - key: causas
    title: Qué te da sueño
    body: |
      El sueño no es cosa de la noche. El cuerpo tiene dos bajones al día, **aunque hayas dormido bien**: de **3 a 5** de la madrugada y de **14 a 16** horas.

      ![Las 24 horas del día, con dos franjas destacadas: de 3 a 5 y de 14 a 16](c4-horas-de-sueno)

      También lo favorecen:

      - **Dormir poco.** Una o dos horas menos por noche se acumulan en pocos días.
      - **Dormir mal**, por insomnio o sueño liviano.
      - **Cambiar de horario**, como en el trabajo por turnos.
      - **La monotonía.** Una recta vacía adormece más que una calle con mucho tránsito.
      - **El alcohol**, algunos medicamentos y las **comidas abundantes**.

      ### El engaño del café

      El café, el té, el mate y las bebidas energéticas pueden despejarte un rato, pero no reemplazan el descanso. Cuando su efecto termina puede venir el **efecto rebote**: el sueño vuelve **de golpe**, sin las señales graduales que te habrían avisado.
  - key: fatiga
    title: La fatiga y sus señales
    body: |
      La **fatiga** es un cansancio extremo del cuerpo o de la mente. Suele venir junto con el sueño, y cada uno empeora al otro. Puedes reconocerla así:

      | En qué | Qué notas |
      | --- | --- |
      | Sentidos | Ves borroso y oyes menos, pero un ruido repentino te sobresalta |
      | Cuerpo | Pesadez, calambres, dolor de nuca o espalda |
      | Gestos | Te acomodas, te estiras, te rascas, cantas o silbas |
      | Manejo | Corriges menos veces la trayectoria y reaccionas tarde |
      | Ánimo | Te irritas y aceptas más riesgos |

      Algunas señales engañan: quien silba y se mueve en el asiento parece animado, y quien casi no mueve el volante parece tranquilo.

      La fatiga llega antes con mucho tránsito, pavimento malo, una ruta desconocida, de noche o con mal tiempo. También con calor, poca ventilación, una mala postura o un auto en mal estado, y cuando tienes poca experiencia, porque necesitas concentrarte más.
  - key: descansos
    title: Cada cuánto descansar
    body: |
      La principal causa de fatiga es **conducir mucho tiempo sin descansar bien**. Le llega a todo el mundo, por bueno que sea el camino, así que las pausas se planifican antes de salir.

      > En un viaje largo, descansa al menos **20 a 30 minutos** cada **2 horas** o cada **200 kilómetros**, como máximo.

      Son dos topes, y manda el que se cumpla primero. En un camino lento llegarás a las 2 horas con pocos kilómetros; en autopista puedes completar los 200 km antes. Si llueve, es de noche o no conoces la ruta, haz más pausas.

      Aprovecha cada una para bajarte, estirar las piernas y tomar aire.

      Si el sueño aparece antes de la parada prevista, no la esperes:

      1. Busca un lugar adecuado para detenerte.
      2. **Duerme.** En la mayoría de los casos bastan **20 o 30 minutos**.
      3. Si dudas de estar en condiciones de seguir, descansa otro poco.
concepts:
  - id: c4-somnolencia
    title: Conducir con sueño
    rule: La somnolencia es peligrosa mucho antes de dormirte, porque retrasa la reacción, lleva a arriesgar más y causa microsueños que no notas.
    source: pp. 62-63
    page: efectos
    questions:
      - variation: 1
        situation: true
        text: Llevas una hora manejando con sueño. Si hubieras tenido un microsueño, ¿cómo lo sabrías?
        answer: Lo más probable es que no lo supieras
        wrong:
          - text: Por el sobresalto que se siente al despertar
            note: Lo normal es no darse cuenta, ni siquiera al despertar.
          - text: Porque te faltarían varios minutos del viaje
            note: Un microsueño dura segundos, no minutos.
        explanation: Los microsueños pasan inadvertidos. No puedes usarlos como aviso para decidir cuándo parar.
      - variation: 2
        situation: true
        text: Vuelves con sueño desde La Serena y te faltan 20 km para llegar a casa. ¿Qué cambio de conducta es típico en ese momento?
        answer: Acelerar y aceptar más riesgos
        wrong:
          - text: Despejarte al reconocer el camino
            note: La cercanía del destino no quita el sueño, sino que agrega ansiedad.
          - text: Volverte demasiado prudente
            note: El sueño tiende a aumentar el riesgo que aceptas.
        explanation: Con sueño y ganas de llegar es común ir más rápido, justo cuando reaccionas peor.
      - variation: 3
        text: ¿Por qué la somnolencia provoca choques por alcance aunque quien conduce no llegue a dormirse?
        answer: Porque tarda más en empezar a frenar
        wrong:
          - text: Porque los músculos se tensan y frena antes de tiempo
            note: Con sueño los músculos se relajan y los movimientos se hacen lentos.
          - text: Porque pierde sensibilidad a las luces de freno
            note: Con sueño las luces molestan más, y es más fácil encandilarse.
        explanation: El sueño alarga el tiempo de reacción mucho antes de que se cierren los ojos.
  - id: c4-fases-cansancio
    title: Las fases del cansancio
    rule: El cansancio parte con desinterés y bostezos, sigue con frío y párpados pesados y termina en un sueño invencible; hay que parar a las primeras señales.
    source: p. 63
    page: fases
    questions:
      - variation: 1
        text: ¿Cuál de estas señales de cansancio aparece primero al conducir?
        answer: El desinterés por lo que pasa
        wrong:
          - text: La pesadez de los párpados
            note: Los párpados empiezan a cerrarse cuando el cansancio ya avanzó.
          - text: La velocidad irregular
            note: Llega después, junto con los bostezos profundos.
        explanation: El cansancio empieza como apatía y pereza mental. Reconocerlo ahí te da tiempo para buscar dónde descansar.
      - variation: 2
        situation: true
        text: Tras horas de viaje bostezas, tienes la boca seca y empiezas a sentir frío. ¿Qué haces mientras buscas dónde parar?
        answer: Abres un poco la ventana
        wrong:
          - text: Subes un poco la calefacción
            note: Es lo que pide el cuerpo, pero el calor aumenta la somnolencia.
          - text: Pones el aire en recirculación
            note: Sin aire fresco, el encierro te adormece todavía más.
        explanation: Ese frío es un síntoma del cansancio. El aire fresco te ayuda a llegar sin dormirte hasta un lugar donde descansar.
      - variation: 3
        situation: true
        text: Tu hermano conduce y ves que se le va la cabeza hacia adelante. Dice que concentrándose aguanta. ¿En qué fase del cansancio está?
        answer: En la final, cuando la voluntad ya no sirve
        wrong:
          - text: En la intermedia, cuando aún sirve el aire fresco
            note: La fase intermedia es la del frío y los párpados pesados; el cabeceo viene después.
          - text: En la inicial, cuando conviene planear la pausa
            note: La fase inicial es la del desinterés y los primeros bostezos.
        explanation: El cabeceo indica que se relajaron los músculos de la nuca. En ese punto el sueño gana, por mucho esfuerzo que se haga.
  - id: c4-causas-sueno
    title: Cuándo aparece el sueño
    rule: El sueño aparece con más facilidad de 3 a 5 y de 14 a 16 horas, tras dormir poco y en caminos monótonos.
    source: pp. 63-64
    page: causas
    questions:
      - variation: 1
        situation: true
        text: Dormiste bien y puedes elegir a qué hora manejar de Talca a Chillán. ¿En qué horario es más probable que te dé sueño?
        answer: De 14 a 16 horas
        wrong:
          - text: De 18 a 20 horas
            note: El atardecer complica la visión, pero no es uno de los dos bajones del día.
          - text: De 10 a 12 horas
            note: Con buen descanso, la media mañana no es una franja crítica.
        explanation: Las primeras horas de la tarde, igual que la madrugada entre las 3 y las 5, favorecen el sueño aunque hayas dormido lo suficiente.
      - variation: 2
        situation: true
        text: Llevas cuatro noches durmiendo una hora y media menos de lo que necesitas. ¿Qué puedes esperar al conducir hoy?
        answer: Mucha somnolencia, incluso a plena luz del día
        wrong:
          - text: Algo de somnolencia, igual que tras la primera noche
            note: La falta de sueño se acumula, y cada día pesa más.
          - text: Mucha somnolencia, pero recién al anochecer
            note: La falta de sueño también se cobra de día.
        explanation: Perder una o dos horas por noche parece poco, pero en pocos días produce una gran somnolencia.
      - variation: 3
        text: ¿Qué tipo de vía favorece más que aparezca el sueño?
        answer: Una carretera recta y con muy poco tránsito
        wrong:
          - text: Una avenida con mucho tránsito
            note: El tránsito denso fatiga, pero sus cambios constantes ayudan a seguir despierto.
          - text: Un camino desconocido y con curvas
            note: Exige atención y cansa, pero no tiene la monotonía que adormece.
        explanation: Cuando nada cambia alrededor, el cerebro recibe pocos estímulos y se adormece.
  - id: c4-efecto-rebote
    title: Café y bebidas energéticas
    rule: El café, el té, el mate y las energéticas despejan por un rato, pero al pasar su efecto el sueño puede volver de golpe.
    source: p. 64
    page: causas
    questions:
      - variation: 1
        situation: true
        text: Con sueño, te tomas una bebida energética en un servicentro y sigues viaje. ¿Qué debes prever para cuando se acabe su efecto?
        answer: Que el sueño vuelva de golpe
        wrong:
          - text: Que el sueño vuelva de a poco
            note: No cuentes con un aviso gradual, porque puede aparecer repentinamente.
          - text: Que quedes con nervios y sin sueño
            note: El estimulante tapa el sueño por un rato, pero no lo elimina.
        explanation: Es el efecto rebote. La necesidad de dormir sigue ahí y reaparece de repente al terminar el estímulo.
      - variation: 2
        text: ¿Cuál de estas cosas puede causar el llamado «efecto rebote» en un viaje?
        answer: Unos mates bien cargados
        wrong:
          - text: Un almuerzo abundante
            note: Da sueño directamente, sin despejarte primero.
          - text: Una siesta de 20 minutos
            note: Una siesta corta es el remedio recomendado contra el sueño.
        explanation: El rebote es propio de los estimulantes, como el mate, el té, el café y las energéticas. Despejan un rato y luego el sueño cae de golpe.
      - variation: 3
        situation: true
        text: Una amiga planea manejar toda la noche hasta Puerto Montt con un termo de café. ¿Qué efecto real tendrá el café sobre su sueño?
        answer: Lo postergará por un rato, sin llegar a quitárselo
        wrong:
          - text: Ninguno, ni siquiera en los primeros minutos
            note: Sí despeja en el momento, y por eso da una confianza engañosa.
          - text: Lo controlará, si toma una taza en cada pausa
            note: Repetir la dosis no reemplaza el descanso; la necesidad de dormir sigue creciendo.
        explanation: Un estimulante puede servir en lo inmediato, pero no reemplaza el descanso y deja expuesta a un rebote en plena ruta.
  - id: c4-senales-fatiga
    title: Señales de fatiga
    rule: La fatiga se nota en acomodos constantes, cantar o silbar, sobresaltos ante los ruidos y menos correcciones de la trayectoria.
    source: pp. 64-65
    page: fatiga
    questions:
      - variation: 1
        situation: true
        text: En un viaje al sur, tu mamá va manejando y empieza a silbar, a rascarse y a acomodarse a cada rato. ¿Qué indica eso?
        answer: Que está fatigada, aunque parezca animada
        wrong:
          - text: Que está aburrida, aunque sigue bien despejada
            note: Parece simple aburrimiento, pero esos gestos son indicadores típicos de fatiga.
          - text: Que está estresada, aunque lo disimule
            note: El estrés excesivo se muestra como rigidez, pasividad o pánico.
        explanation: Acomodarse, estirarse, rascarse, cantar o silbar son movimientos que delatan la fatiga. Es hora de una pausa.
      - variation: 2
        text: ¿Cómo cambia el manejo del volante en una persona fatigada?
        answer: Corrige la trayectoria menos veces
        wrong:
          - text: Corrige la trayectoria a cada instante
            note: Con fatiga disminuye el número de maniobras.
          - text: Lo gira más rápido de lo necesario
            note: Los movimientos se vuelven más lentos e imprecisos.
        explanation: La fatiga vuelve la conducción pasiva y automática, y el auto se desvía más antes de que alguien lo enderece.
      - variation: 3
        situation: true
        text: Conduces con mucha fatiga al final de un turno largo. ¿Qué pasa con tu respuesta a los sonidos del tránsito?
        answer: Oyes menos, pero un bocinazo puede hacerte frenar de golpe
        wrong:
          - text: Oyes más, y hasta un ruido suave puede distraerte
            note: La sensibilidad auditiva disminuye con la fatiga.
          - text: Oyes y respondes igual, aunque ves peor
            note: La fatiga afecta tanto la vista como el oído.
        explanation: La fatiga apaga la audición y, a la vez, provoca reacciones bruscas y desproporcionadas ante un ruido repentino.
  - id: c4-descansos
    title: Pausas en viajes largos
    rule: No conduzcas más de 2 horas o 200 km sin una pausa de al menos 20 a 30 minutos; si tienes sueño, detente y duerme.
    source: p. 66
    page: descansos
    questions:
      - variation: 1
        situation: true
        text: Preparas un viaje de 6 horas de conducción, a unos 90 km/h. ¿Cuál de estos planes cumple con los descansos recomendados?
        picture: c4-tres-planes
        alt: El plan A tiene una pausa de 60 minutos a las 3 horas; el B, pausas de 5 minutos cada hora y media, y el C, pausas de 25 minutos cada 2 horas
        answer: El plan C
        wrong:
          - text: El plan A
            note: Una pausa larga no compensa conducir 3 horas seguidas.
          - text: El plan B
            note: Las pausas son frecuentes, pero 5 minutos no alcanzan para recuperarse.
        explanation: Cuentan la frecuencia y la duración, con un máximo de 2 horas al volante y al menos 20 a 30 minutos de descanso.
      - variation: 2
        situation: true
        text: Por la Carretera Austral llevas 2 horas al volante y apenas 110 km. Te sientes bien. ¿Cuándo corresponde descansar?
        answer: Ahora, por el tiempo que llevas
        wrong:
          - text: Cuando completes los 200 km
            note: Los dos topes son máximos, y ya cumpliste el de las 2 horas.
          - text: Cuando notes el primer bostezo
            note: Las pausas se hacen para que los síntomas no lleguen a aparecer.
        explanation: La principal causa de fatiga es el tiempo seguido al volante, aunque hayas avanzado poco.
      - variation: 3
        situation: true
        text: Te da sueño en la ruta y paras en un área de descanso. En la mayoría de los casos, ¿qué basta para recuperarte?
        answer: Dormir entre 20 y 30 minutos
        wrong:
          - text: Caminar entre 5 y 10 minutos
            note: Estirar las piernas alivia el cuerpo, pero el sueño se quita durmiendo.
          - text: Mojarte la cara y tomar un café
            note: Despeja un rato, y después el sueño puede volver de golpe.
        explanation: Contra el sueño, lo que funciona es dormir, y una siesta corta suele ser suficiente.
