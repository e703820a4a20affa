id: t4-percepcion
title: Percepción y atención
pages:
  - key: efectos-visuales
    title: El cerebro interpreta lo que ves
    body: |
      Conducir es resolver un problema tras otro, y las normas no traen la solución de todos. El buen juicio se gana con horas al volante: quienes recién empiezan sufren **10 veces más** siniestros sin otro vehículo involucrado que quienes tienen experiencia.

      Lo primero que conviene aprender es que los ojos no miden distancias. El cerebro las calcula con atajos, y esos atajos producen cuatro efectos:

      ![Cuatro dibujos: un camino cuyos bordes se juntan, muchos árboles apretados, dos árboles de distinto tamaño y un árbol que tapa a otro](c4-efectos-visuales)

      - **Perspectiva lineal.** Las líneas que se van juntando, como los bordes de una recta, parecen tocarse más lejos de lo real.
      - **Densidad de pauta.** Donde hay muchos objetos juntos, los percibes más lejanos de lo que están.
      - **Tamaño relativo.** De dos objetos iguales, el más distante te parece más chico, aunque no lo sea.
      - **Sobrecubrimiento.** El objeto que tapa a otro parece estar más cerca de ti.
  - key: indicios
    title: Cuando faltan pistas
    body: |
      La visión en relieve que logras con los dos ojos sirve para distancias cortas. **Más allá de unos 50 metros**, calculas sobre todo con los indicios del entorno: postes, árboles, demarcaciones, otros vehículos.

      La niebla, la oscuridad y el encandilamiento borran esos indicios. El cerebro no te avisa que le faltan datos: completa la escena como puede, y se equivoca. Estos son los errores típicos:

      | Lo que hay | Lo que crees ver |
      | --- | --- |
      | Un auto con un foco apagado | Una moto |
      | Un vehículo con focos sucios o débiles | Un vehículo más lejano |
      | Una subida en un camino de montaña | Una bajada |
      | Una curva oculta tras una loma | Una curva hacia el otro lado |

      Le pasa a cualquiera, también a quien tiene muy buena vista.

      > Con mala visibilidad, desconfía de tu primera impresión y date margen para corregirla. Y si sientes cansancio, no conduzcas.
  - key: concentracion
    title: Una cosa a la vez
    body: |
      Vas por un camino rural y bajas la vista para cambiar la radio. Cuando la levantas, la curva ya está encima. El auto frena igual que antes y tus reflejos son los mismos; lo que cambió es que **la información te llegó tarde**, y te quedó menos tiempo para reaccionar.

      Así actúa toda distracción. Algunas ocupan las manos o los ojos:

      - manipular la radio o el teléfono;
      - comer;
      - fumar.

      Otras ocupan la cabeza, y perjudican aunque lleves las dos manos en el volante y la vista al frente:

      - discutir con quien te acompaña;
      - darle vueltas a un problema;
      - seguir con rabia por algo que pasó. En ese estado, lo correcto es no conducir.

      Hacer dos cosas a la vez es aún más riesgoso cuando tienes **poca experiencia**: pierdes el control del vehículo con más facilidad y te cuesta más salir de un aprieto.
  - key: reaccion
    title: Quién reacciona más rápido
    body: |
      Mucha gente cree que las personas jóvenes reaccionan antes en cualquier situación. No es así, porque hay dos tipos de reacción.

      | Reacción | Qué exige | Ventaja |
      | --- | --- | --- |
      | Simple | Responder a una señal que ya esperas | La juventud |
      | Compleja | Interpretar muchas cosas a la vez y decidir | La experiencia |

      Pisar un pedal cuando se enciende una luz anunciada es una reacción simple. En la calle eso casi no ocurre. Lo habitual es que una micro se detenga, alguien se asome por delante y un ciclista se abra, todo junto y sin aviso.

      En esas situaciones responde mucho antes quien tiene experiencia. El grupo más rápido es el de **35 a 50 años**; después, el tiempo de reacción se va alargando con la edad.

      > Los buenos reflejos no compensan la velocidad. Entre quien reacciona rápido y quien va despacio, se detiene primero quien va despacio.
  - key: percepcion-selectiva
    title: Ves lo que esperas ver
    body: |
      Al conducir recibes muchos más estímulos de los que puedes atender, así que el cerebro deja pasar unos y descarta otros. Ese filtro se llama **percepción selectiva** y lo tienen todas las personas, con o sin experiencia.

      El filtro no trabaja al azar. Depende de tres cosas:

      - tus **expectativas**: lo que crees que vas a encontrar;
      - tus **necesidades**: lo que te importa en ese momento;
      - tu **estado de vigilancia**: qué tan alerta vas.

      Por eso, lo que no esperas lo descubres tarde, o no lo descubres, aunque esté a plena vista. Si en una esquina buscas autos, puedes mirar a un ciclista sin verlo. Y por eso dos testigos de un mismo hecho cuentan cosas distintas.

      **El apuro cierra más el filtro.** Cuando necesitas llegar pronto, la mente aparta todo lo que estorba, incluidos los indicios de peligro que te obligarían a ir más despacio.
concepts:
  - id: c4-efectos-visuales
    title: Efectos visuales
    rule: La perspectiva lineal, la densidad de pauta, el tamaño relativo y el sobrecubrimiento alteran cómo percibes distancias y tamaños.
    source: p. 37
    page: efectos-visuales
    questions:
      - variation: 1
        situation: true
        text: En los dos caminos, los árboles del fondo están a la misma distancia de ti. ¿Cómo tenderás a percibirlos?
        picture: c4-dos-arboledas
        alt: Dos caminos iguales. Al fondo del camino A hay dos árboles; al fondo del B, muchos árboles apretados
        answer: Más lejanos en el camino B
        wrong:
          - text: Más lejanos en el camino A
            note: Es al revés, porque lo que aleja la escena es la abundancia de objetos.
          - text: Igual de lejanos en los dos
            note: La distancia real es la misma, pero la cantidad de objetos cambia la que percibes.
        explanation: Es el efecto de densidad de pauta. Cuando hay muchos objetos juntos, el cerebro los sitúa más lejos de lo que están.
      - variation: 2
        situation: true
        text: Vas por un camino rural al anochecer. ¿Cuál de estas impresiones se debe al efecto de tamaño relativo?
        answer: Dos postes iguales te parecen distintos
        wrong:
          - text: Un auto con un foco apagado te parece una moto
            note: Ese error viene de la falta de indicios sobre su forma, no de la distancia.
          - text: Un bus que tapa a otro te parece más cercano
            note: Ese es el efecto de sobrecubrimiento.
        explanation: De dos objetos que miden lo mismo, el que está más lejos se percibe más chico.
      - variation: 3
        text: En una recta larga, los bordes del camino parecen juntarse en un punto. ¿Qué error provoca esa perspectiva lineal?
        answer: El punto parece más lejano de lo real
        wrong:
          - text: El punto parece más cercano de lo que está
            note: Las líneas que convergen alargan la escena en vez de acortarla.
          - text: La recta parece ir en bajada aunque sea plana
            note: Confundir la pendiente es un error propio de caminos montañosos o sinuosos.
        explanation: Las líneas convergentes dan sensación de profundidad, y puedes creer que te queda más camino del que hay.
  - id: c4-indicios-distancia
    title: Errores al calcular distancias
    rule: A más de 50 m calculas las distancias con los indicios del entorno; si faltan o son confusos, debes desconfiar de lo que crees ver.
    source: p. 39
    page: indicios
    questions:
      - variation: 1
        situation: true
        text: De noche ves venir estos focos en dos ocasiones, ambas a la misma distancia. ¿Qué error es probable que cometas con el vehículo B?
        picture: c4-dos-pares-de-focos
        alt: Dos vehículos de frente en la oscuridad. A lleva dos focos brillantes y B, dos focos opacos
        answer: Creer que está más lejos de lo real
        wrong:
          - text: Creer que está más cerca de lo real
            note: Una luz débil se asocia con lejanía, no con cercanía.
          - text: Creer que es una motocicleta
            note: Esa confusión aparece cuando un auto lleva un foco apagado, y aquí se ven los dos.
        explanation: En la oscuridad, el brillo es casi la única pista de distancia. Unos focos sucios o débiles te hacen creer que tienes más espacio del que hay.
      - variation: 2
        situation: true
        text: Quieres calcular a qué distancia viene un bus que está a unas dos cuadras. ¿En qué se apoya principalmente tu cerebro?
        answer: En las pistas del entorno
        wrong:
          - text: En la imagen en relieve de ambos ojos
            note: La visión en relieve sirve para distancias cortas, no para dos cuadras.
          - text: En el enfoque del cristalino
            note: El cristalino da nitidez a la imagen, pero no es lo que mide distancias largas.
        explanation: Pasados unos 50 m, calculas comparando con postes, árboles y demarcaciones. Por eso te equivocas más cuando la niebla o la noche los ocultan.
      - variation: 3
        text: ¿Por qué la niebla y la oscuridad te hacen calcular mal las distancias, aunque tengas buena vista?
        answer: Porque ocultan las referencias que usa el cerebro
        wrong:
          - text: Porque achican la pupila y entra menos luz
            note: Con poca luz la pupila se agranda.
          - text: Porque todo se ve más cerca de lo que está
            note: El error no va en un solo sentido; unos focos débiles, por ejemplo, parecen más lejanos.
        explanation: Sin indicios claros de forma y distancia, el cerebro completa la escena por su cuenta. El fallo está en la interpretación, no en los ojos.
  - id: c4-distracciones
    title: Falta de concentración
    rule: Toda distracción, también la emocional, retrasa la información que recibes y te deja menos tiempo para reaccionar, sobre todo si tienes poca experiencia.
    source: p. 39
    page: concentracion
    questions:
      - variation: 1
        situation: true
        text: Estás buscando una emisora en la radio cuando el auto de adelante frena. ¿Por qué aumenta tu riesgo de chocarlo?
        answer: Porque te enteras más tarde de lo que pasa
        wrong:
          - text: Porque se alarga la distancia de frenado del auto
            note: Una vez pisado el pedal, el auto frena igual; lo que se atrasa es el momento de pisarlo.
          - text: Porque el sonido reduce tu campo visual
            note: El campo visual se estrecha con la velocidad, el estrés o ciertas sustancias.
        explanation: Al distraerte tardas más en recibir la información, y ese retraso se descuenta del tiempo que tenías para reaccionar.
      - variation: 2
        situation: true
        text: Sales con mucha rabia de una reunión y tienes el auto afuera. ¿Cuándo estarás en condiciones de partir?
        answer: Cuando hayas dejado de sentir el disgusto
        wrong:
          - text: Cuando guardes el celular y apagues la radio
            note: Eso quita otras distracciones, pero tu atención sigue puesta en el problema.
          - text: Cuando alguien te acompañe para ir conversándolo
            note: Hablar del problema al volante mantiene tu cabeza fuera del tránsito.
        explanation: Un disgusto desvía tus pensamientos igual que un teléfono desvía tus ojos. Llevar las manos en el volante no basta si la cabeza está en otra parte.
      - variation: 3
        text: ¿Para quién es más riesgoso comer un sándwich mientras conduce?
        answer: Para quien obtuvo su licencia hace pocos meses
        wrong:
          - text: Para quien lleva años y maneja por rutina
            note: También se arriesga, pero tiene más recursos para resolver un imprevisto.
          - text: Para todas las personas por igual
            note: A todas les afecta, pero la falta de práctica agrava el efecto.
        explanation: Con poca experiencia es más fácil perder el control al hacer dos cosas a la vez, y más difícil salir del aprieto.
  - id: c4-tiempo-reaccion
    title: Edad y tiempo de reacción
    rule: La juventud da ventaja en las reacciones simples; en las complejas, propias del tránsito, gana la experiencia, y el grupo más rápido tiene de 35 a 50 años.
    source: p. 40
    page: reaccion
    questions:
      - variation: 1
        text: ¿Qué grupo de edad reacciona más rápido en situaciones reales de tránsito?
        answer: De 35 a 50 años
        wrong:
          - text: De 18 a 24 años
            note: Suelen ganar cuando la señal es conocida y esperada, algo poco común en la calle.
          - text: De 25 a 34 años
            note: Parece un buen término medio, pero el grupo más rápido es el que sigue.
        explanation: En el tránsito hay que interpretar muchas cosas a la vez, y eso se hace más rápido con años de experiencia.
      - variation: 2
        situation: true
        text: Tienes 19 años y tu tía, de 42, conduce hace dos décadas. ¿En qué caso es probable que reacciones antes que ella?
        answer: Ante una señal que ya sabes de antemano que va a aparecer
        wrong:
          - text: Ante un perro que se cruza, donde mandan los reflejos
            note: Un imprevisto exige interpretar y decidir, y ahí pesa más la experiencia.
          - text: Ante un cruce con muchas cosas que captar a la vez
            note: Esa es una reacción compleja, en la que una persona experta es mucho más rápida.
        explanation: La ventaja de la juventud se limita a la reacción simple, que es responder a un estímulo esperado.
      - variation: 3
        situation: true
        text: Un amigo de 18 años marcó un tiempo excelente al pisar un pedal cuando se encendía una luz. Concluye que en la calle reaccionará antes que nadie. ¿Qué pasa por alto?
        answer: Que en el tránsito predominan las reacciones complejas
        wrong:
          - text: Que en el tránsito predominan las reacciones simples
            note: Las simples, como la de esa prueba, son poco frecuentes al conducir.
          - text: Que el tiempo de reacción es el mismo a cualquier edad
            note: Cambia con la experiencia y se alarga después de los 50 años.
        explanation: La prueba mide la respuesta a una señal anunciada. En la calle primero hay que entender qué ocurre, y eso se aprende con la práctica.
  - id: c4-percepcion-selectiva
    title: Percepción selectiva
    rule: El cerebro filtra los estímulos según tus expectativas, necesidades y vigilancia, así que lo inesperado lo descubres tarde o no lo descubres.
    source: p. 41
    page: percepcion-selectiva
    questions:
      - variation: 1
        situation: true
        text: Sales despacio de un pasaje, miras si vienen autos y avanzas. No notaste a un ciclista que estaba justo donde miraste. ¿Qué lo explica mejor?
        answer: La percepción selectiva
        wrong:
          - text: La visión de túnel
            note: Esa recorta los lados del campo visual, y el ciclista estaba donde mirabas.
          - text: La densidad de pauta
            note: Ese efecto hace que los objetos agrupados parezcan más lejanos, pero no los borra.
        explanation: Buscabas autos, y tu cerebro descartó lo demás. Lo que no esperas encontrar puede pasar inadvertido aunque esté a plena vista.
      - variation: 2
        situation: true
        text: Vas con atraso a una entrevista de trabajo. ¿Qué efecto tiene el apuro sobre lo que percibes del camino?
        answer: Descartas los indicios que estorban tu plan
        wrong:
          - text: Intentas atender a todo y te saturas de estímulos
            note: El apuro cierra el filtro en vez de abrirlo; atiendes a menos cosas.
          - text: Te alarmas por peligros que no existen
            note: Ocurre lo contrario, porque reconocer un peligro te obligaría a perder tiempo.
        explanation: Tus necesidades guían lo que atiendes. Si lo urgente es llegar, la mente aparta todo aquello que te haría bajar la velocidad.
      - variation: 3
        text: No puedes atender a todos los estímulos del tránsito. ¿Qué determina cuáles selecciona tu cerebro?
        answer: Lo que esperas, lo que necesitas y qué tan alerta vas
        wrong:
          - text: El peligro real que cada uno de ellos representa para ti
            note: Si fuera así, nadie pasaría por alto un riesgo importante, y ocurre a menudo.
          - text: La agudeza de tu vista y la luz que haya
            note: Eso limita lo que llega a los ojos, pero la selección ocurre después.
        explanation: El filtro es personal. Por eso dos personas que miran la misma escena pueden notar cosas distintas.
