id: t9-siniestro
title: En caso de siniestro
pages:
  - key: obligaciones
    title: Detenerte, ayudar y avisar
    body: |
      Si participas en un siniestro con personas lesionadas o fallecidas, la ley te impone tres deberes, **tengas o no la culpa**:

      1. **Detener** la marcha.
      2. **Prestar la ayuda** que te sea posible.
      3. **Dar cuenta** a la autoridad policial más cercana.

      Van juntos: llamar a una ambulancia no reemplaza el aviso a la policía, y avisar no te autoriza a seguir de largo.

      Huir sin avisar es un **delito por sí mismo**, aparte de quién causó el siniestro y aunque no hayas bebido. Según el daño y las lesiones, se castiga con multa, suspensión de la licencia o **inhabilidad de por vida** para conducir, y puede llegar a **cárcel efectiva de al menos un año**.

      ### Si hay daños, pero nadie está herido

      También debes dar cuenta **de inmediato** a la autoridad policial más próxima. Si te vas del lugar sin hacerlo, la ley **presume que la culpa fue tuya**, y te tocará demostrar lo contrario.
  - key: proteger
    title: Que no ocurra un segundo siniestro
    body: |
      Después de un choque quedan dos amenazas: que otro vehículo se estrelle contra los detenidos y que empiece un incendio. Si paras a ayudar:

      - Advierte el peligro con tus luces de emergencia y, si es posible, con dispositivos reflectantes.
      - Apaga tu motor.
      - No fumes ni dejes que otras personas fumen.

      Antes de tocar un vehículo accidentado, **mira su luneta**, el vidrio trasero. Los eléctricos y los híbridos llevan ahí una etiqueta verde y redonda.

      ![Un auto visto desde atrás, con una etiqueta verde y redonda en la luneta](c9-etiqueta-luneta)

      | Vehículo | Qué haces |
      | --- | --- |
      | Totalmente a combustión | Te aseguras de apagar su motor |
      | Eléctrico o híbrido | No lo manipulas, salvo que tengas capacitación |

      > Los cables con aislante **naranjo** son de **alto voltaje**. No los toques por ningún motivo, aunque el auto esté en silencio y parezca apagado.
  - key: llamar
    title: A quién llamar
    body: |
      El pánico hace perder minutos valiosos. Respira, ayuda a que el resto se calme y llama cuanto antes. Los tres números de emergencia son consecutivos, y los recordarás por sus iniciales, **ABC**:

      | Número | Servicio | Para |
      | --- | --- | --- |
      | **131** | **A**mbulancia (SAMU) | Personas heridas |
      | **132** | **B**omberos | Fuego o personas atrapadas |
      | **133** | **C**arabineros | Dar cuenta del siniestro |

      Quien te contesta tiene que decidir cuánta ayuda envía y adónde. Entrégale tres datos:

      1. El **lugar**, con toda la exactitud que puedas: la esquina, o la ruta y el kilómetro.
      2. Cuántos **vehículos** hay involucrados.
      3. Cuántas **víctimas** hay.

      No demores la llamada por averiguar nombres, patentes o quién tuvo la culpa. Después, **sigue las indicaciones** que te den: al otro lado hay especialistas que pueden guiarte mientras llega la ayuda.
  - key: cargas-peligrosas
    title: Camiones con carga peligrosa
    body: |
      Por las carreteras circulan explosivos, combustibles, venenos y ácidos. Los camiones que los llevan deben mostrar **rótulos en forma de rombo** que indican el peligro de la carga.

      ![Cuatro rótulos en forma de rombo: explosivo, veneno, radiactivo e inflamable](c9-rotulos)

      Si uno de ellos sufre un siniestro, acercarte puede convertirte en otra víctima. Ayudas más así:

      - **Mantén una distancia prudente.**
      - **Fíjate en el viento.** Ubícate donde no sople desde el camión hacia ti, porque arrastra gases que quizá no veas ni huelas. Al mirar el camión, el viento debería darte en la espalda.
      - **Nada de fuego.** No enciendas llamas ni fumes, e impide que otras personas lo hagan.
      - **Advierte el peligro** a quienes se aproximan.
      - **Anota qué material es antes de llamar** a emergencias, leyendo el rótulo desde lejos. Así los equipos llegan preparados.
concepts:
  - id: c9-deberes-siniestro
    title: Siniestro con personas lesionadas
    rule: Con culpa o sin ella, si hay personas lesionadas o fallecidas debes detenerte, ayudar y dar cuenta a la policía; huir es un delito.
    source: p. 136
    page: obligaciones
    questions:
      - variation: 1
        text: Participas en un siniestro con una persona lesionada. Además de detenerte, ¿qué te exige la ley?
        answer: Ayudar en lo posible y avisar a la policía
        wrong:
          - text: Llevarla a una posta y avisar a la policía
            note: No se exige trasladarla, y moverla puede agravar sus lesiones.
          - text: Llamar al SAMU y acompañarla al hospital
            note: Llamar es una forma de ayudar, pero falta dar cuenta a la autoridad policial.
        explanation: Los tres deberes son detenerse, prestar la ayuda posible y dar cuenta a la autoridad. Buscan que la víctima reciba auxilio y que el hecho se investigue.
      - variation: 2
        situation: true
        text: Un ciclista cruza con rojo, choca contra tu auto y se lesiona. Te detienes, llamas al SAMU y, cuando se lo llevan, sigues tu camino. ¿Cumpliste con la ley?
        answer: No, te faltó dar cuenta a la autoridad policial
        wrong:
          - text: Sí, dar aviso le toca solo al culpable
            note: Los deberes son de toda persona que participa, con culpa o sin ella.
          - text: No, te faltó acompañarlo al hospital
            note: La ley pide la ayuda que sea posible, y eso ya lo hiciste.
        explanation: Llamar a la ambulancia es prestar ayuda, pero no reemplaza el aviso a la policía, aunque el error haya sido del ciclista.
      - variation: 3
        situation: true
        text: Un conductor que no había bebido atropella a una persona, que fallece. Se asusta y huye sin avisar. ¿Cómo trata la ley esa fuga?
        answer: Como un delito aparte del atropello
        wrong:
          - text: Como un delito, solo si el atropello fue su culpa
            note: El deber de detenerse y avisar rige con culpa o sin ella.
          - text: Como una infracción gravísima
            note: Es más que una infracción, y puede traer cárcel aunque no haya alcohol.
        explanation: Huir se castiga por sí mismo, según la gravedad del resultado, hasta con inhabilidad perpetua y al menos un año de cárcel efectiva.
  - id: c9-solo-danos
    title: Siniestro sin personas lesionadas
    rule: Un siniestro que deja daños materiales también se informa de inmediato a la policía; a quien se va sin hacerlo se le presume la culpa.
    source: Ley de Tránsito, art. 168
    page: obligaciones
    questions:
      - variation: 1
        situation: true
        text: Chocas con otro auto en una esquina. Hay abolladuras, pero nadie está herido. ¿Cuándo debes dar cuenta a la policía?
        answer: De inmediato
        wrong:
          - text: Dentro de 48 horas
            note: La ley no da un plazo de días para este aviso.
          - text: Solo si no logran un acuerdo
            note: El deber de informar no depende de que haya una disputa.
        explanation: Basta que haya daños para que quienes participaron deban informar enseguida a la autoridad policial más próxima.
      - variation: 2
        situation: true
        text: Te topan por detrás en un semáforo, sin heridos. Como la culpa no fue tuya, te vas sin avisar a Carabineros. El otro conductor sí avisa. ¿Cómo quedas ante el juez?
        answer: Se presume que la culpa fue tuya
        wrong:
          - text: Quedas en igual posición que el otro conductor
            note: Él cumplió con informar y tú no, y la ley saca una consecuencia de eso.
          - text: Pierdes de por vida la licencia, por fuga
            note: Esa sanción se reserva para fugas de siniestros con víctimas.
        explanation: Abandonar el lugar sin dar cuenta hace presumir tu culpabilidad. Tendrás que probar lo que antes era evidente.
      - variation: 3
        text: En un choque entre dos autos que deja daños materiales, ¿a quién le corresponde informar a la policía?
        answer: A las dos personas que conducían
        wrong:
          - text: A la persona que lo provocó
            note: La culpa se determina después; el deber es de quienes participaron.
          - text: A quien quiera cobrar un seguro
            note: La obligación existe aunque nadie tenga un seguro de daños.
        explanation: La ley obliga a cada participante, sin distinguir entre quien causó el choque y quien lo sufrió.
  - id: c9-vehiculo-accidentado
    title: Ante un vehículo accidentado
    rule: Apaga el motor de un vehículo a combustión accidentado; si la etiqueta de la luneta dice que es eléctrico o híbrido, no lo manipules ni toques sus cables naranjos.
    source: pp. 136, 148
    page: proteger
    questions:
      - variation: 1
        situation: true
        text: Paras a ayudar en un choque y te acercas por detrás a este auto. No tienes capacitación en rescate. ¿Qué haces con el vehículo?
        picture: c9-etiqueta-luneta
        alt: Un auto visto desde atrás. En la luneta lleva una etiqueta verde y redonda con un surtidor y un enchufe
        answer: Evitas manipularlo
        wrong:
          - text: Le apagas el motor
            note: Eso corresponde en un vehículo totalmente a combustión, y este no lo es.
          - text: Le desconectas la batería
            note: Te expondrías a un sistema de alto voltaje que puede estar dañado.
        explanation: La etiqueta verde de la luneta identifica a los vehículos eléctricos e híbridos. Sin capacitación, intervenirlos puede causarte una descarga.
      - variation: 2
        text: En un auto híbrido chocado quedan varios cables a la vista. ¿Qué color de aislante identifica los de alto voltaje?
        answer: Naranjo
        wrong:
          - text: Rojo
            note: El rojo se asocia al peligro, pero no es el color que marca el alto voltaje.
          - text: Verde
            note: Verde es la etiqueta de la luneta, no el cable.
        explanation: El naranjo es el código internacional de la línea de alto voltaje, que no debes tocar por ningún motivo.
      - variation: 3
        situation: true
        text: Chocaron un auto a bencina y uno híbrido, y ambos siguen encendidos. Llegas a ayudar, sin capacitación especial. ¿Cuál debes apagar?
        answer: Solo el auto a bencina
        wrong:
          - text: Los dos, empezando por el híbrido
            note: Un híbrido también tiene alto voltaje y no se manipula sin capacitación.
          - text: Ninguno, hasta que llegue Bomberos
            note: Un motor a combustión encendido puede iniciar un incendio.
        explanation: Apagar un motor a combustión previene el fuego. A un híbrido se le trata igual que a un eléctrico, aunque también use bencina.
  - id: c9-numeros-emergencia
    title: La llamada de emergencia
    rule: Llama al 131 (SAMU), 132 (Bomberos) o 133 (Carabineros) e indica el lugar exacto y cuántos vehículos y víctimas hay.
    source: p. 136
    page: llamar
    questions:
      - variation: 1
        situation: true
        text: Acabas de ver un atropello y necesitas hablar directamente con el servicio de ambulancias. ¿Qué número marcas?
        answer: El 131
        wrong:
          - text: El 132
            note: Ese es el número de Bomberos.
          - text: El 133
            note: Ese es el número de Carabineros.
        explanation: El 131 es el SAMU. Los tres números siguen el orden ABC, de ambulancia, Bomberos y Carabineros.
      - variation: 2
        situation: true
        text: Llegas a un volcamiento y un testigo te dice que ya llamó al 131 y al 133. ¿A qué servicio falta avisar?
        answer: A Bomberos
        wrong:
          - text: A Carabineros
            note: Carabineros ya recibió la llamada en el 133.
          - text: Al SAMU
            note: El SAMU ya recibió la llamada en el 131.
        explanation: Falta marcar el 132, que es clave si hay riesgo de incendio o personas atrapadas.
      - variation: 3
        text: Al llamar a emergencias por un siniestro, ¿qué debes informar además del lugar exacto?
        answer: La cantidad de vehículos y de víctimas
        wrong:
          - text: La edad y la previsión de las víctimas
            note: Averiguarlas retrasa la llamada y no cambia la ayuda que se envía.
          - text: La causa del choque y las patentes
            note: Eso servirá para la investigación, no para el rescate.
        explanation: Con esos datos la central decide cuántas ambulancias y equipos de rescate despachar.
  - id: c9-carga-peligrosa
    title: Siniestro con carga peligrosa
    rule: Ante un camión accidentado con rótulos de carga peligrosa, quédate lejos, donde el viento no venga desde él, evita toda llama y anota el material antes de llamar.
    source: p. 138
    page: cargas-peligrosas
    questions:
      - variation: 1
        situation: true
        text: Un camión con carga tóxica chocó y tiene una fuga. ¿En qué punto debes esperar a los equipos de emergencia?
        picture: c9-viento
        alt: Un camión accidentado, con el viento de izquierda a derecha. El punto A está lejos, a la izquierda; el B, junto al camión, a la izquierda, y el C, aún más lejos, a la derecha
        answer: En el punto A
        wrong:
          - text: En el punto B
            note: El viento te favorece, pero estás demasiado cerca de la carga.
          - text: En el punto C
            note: Es el más lejano, pero el viento lleva los gases justo hacia allá.
        explanation: Necesitas las dos cosas, distancia y que el viento no sople desde el camión hacia ti.
      - variation: 2
        situation: true
        text: Un camión con este rótulo volcó más adelante y te detienes a buena distancia. ¿Qué haces antes de llamar a emergencias?
        picture: c9-camion-rotulado
        alt: La parte trasera de un camión estanque, con un rombo rojo que muestra una llama
        answer: Miras el rombo y anotas de qué material se trata
        wrong:
          - text: Te acercas con cuidado a ver si hay un derrame
            note: Acercarte te expone a los vapores y a una explosión.
          - text: Vas hasta la cabina y le apagas el motor
            note: Eso se hace en un choque común; con carga peligrosa debes mantener la distancia.
        explanation: El rombo avisa que la carga es peligrosa, en este caso inflamable. Si informas el material, los equipos llegan preparados para él.
      - variation: 3
        situation: true
        text: De noche, un camión con rótulos en forma de rombo queda accidentado en un camino rural. Tres testigos ayudan desde lejos. ¿Quién comete un error?
        answer: El que señaliza el lugar con una bengala
        wrong:
          - text: El que mira el camión con el viento en la espalda
            note: Está bien ubicado, porque así el viento aleja los gases de él.
          - text: El que hace señas con una linterna
            note: Advertir el peligro sin usar fuego es justo lo que corresponde.
        explanation: Cerca de una carga peligrosa no se enciende ninguna llama, ni siquiera para avisar. Los vapores pueden llegar lejos sin que se vean.
