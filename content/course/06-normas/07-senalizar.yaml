id: t6-senalizar
title: Señalizar y usar la bocina
pages:
  - key: avisar
    title: Avisa lo que vas a hacer
    body: |
      Nadie puede leerte la mente, así que estás obligado a anunciar tus maniobras con una señal visible y que no deje dudas. Señaliza cuando vayas a:

      - Partir desde la orilla de la calzada.
      - Cambiarte de pista.
      - Adelantar o sobrepasar.
      - Virar.

      El orden importa: **espejo, señalización, maniobra**. Primero miras. En un cambio de pista, enciendes el intermitente recién cuando sabes que podrás hacerlo. Y solo entonces te mueves. Si señalizas antes de mirar, puedes asustar a quien ya viene a tu lado.

      ![Tres pasos de un cambio de pista: mirar el espejo, señalizar y hacer la maniobra](c6-espejo-senal-maniobra)

      > Señalizar es avisar. No te da preferencia ni te libera de tener cuidado.

      Lee también con atención las señales ajenas. Si el vehículo de adelante enciende su **intermitente izquierdo**, entiende que **va a moverse hacia la izquierda**. En carretera hay quienes lo toman como un «pásame», y ese malentendido puede terminar en un choque justo cuando el otro vira.
  - key: anticipacion
    title: Con cuánta anticipación
    body: |
      Una señal sirve si llega a tiempo para que los demás reaccionen. Encender el intermitente cuando ya estás girando el volante no le avisa nada a nadie.

      Para un viraje, a la derecha o a la izquierda, el mínimo es de **30 metros antes**.

      ![Un auto señaliza a la derecha 30 metros antes de la esquina](c6-treinta-metros)

      Ese mínimo alcanza en la ciudad, pero **la distancia debe crecer con la velocidad**. A 100 km/h recorres 30 metros en cerca de un segundo, y quien te sigue apenas alcanzaría a ver un destello antes de tu frenada.

      | Dónde | Cuánto antes |
      | --- | --- |
      | En cualquier viraje | 30 m como mínimo |
      | Carretera de 100 km/h | Unos 300 a 400 m |

      Al terminar el viraje, **comprueba que el señalizador se apagó**. Si queda encendido, sigues anunciando una maniobra que no harás, y alguien que espera en la próxima esquina puede cruzarse confiando en ella.
  - key: brazo
    title: Señales con el brazo
    body: |
      Los virajes y cambios de pista también se pueden anunciar sacando el brazo izquierdo por la ventana. Es una alternativa válida a las luces, y te saca de apuro si se quema una ampolleta.

      ![Tres autos vistos desde atrás, con el brazo horizontal, doblado hacia arriba y extendido hacia abajo](c6-senales-de-brazo)

      | Brazo izquierdo | Significa |
      | --- | --- |
      | Horizontal | Viro a la izquierda |
      | En ángulo recto hacia arriba | Viro a la derecha |
      | Extendido hacia abajo | Voy a frenar o detenerme |

      Para recordarlas, piensa hacia dónde apunta la mano: directo a la izquierda, por encima del techo hacia la derecha, o al suelo donde te vas a quedar.

      Aunque nunca las uses, tienes que reconocerlas, porque así avisan quienes andan en **bicicleta**. Ellos tienen una opción más: para virar a la derecha pueden estirar el **brazo derecho** en horizontal. También pueden complementar el gesto con un señalizador eléctrico sujeto al cuerpo.
  - key: luces-y-bocina
    title: Luces que avisan y bocina
    body: |
      Además de los intermitentes, tu auto tiene otras tres luces que hablan por ti:

      - **Las de freno** se encienden solas al pisar el pedal. Un toque ligero, que casi no frena, sirve para alertar a quien viene detrás de que vas a bajar la velocidad.
      - **Las intermitentes de emergencia** advierten que el vehículo está detenido. Son para un desperfecto o una situación de riesgo, y no un permiso para parar donde está prohibido.
      - **Las blancas traseras** se encienden con la marcha atrás. Si las ves en otro auto, va a retroceder.

      ### La bocina

      Tiene un único uso permitido: **prevenir un siniestro, y cuando sea estrictamente necesario**. No es para saludar, apurar, reclamar ni anunciar que llegas a una esquina.

      Hay lugares y momentos en que no debes tocarla:

      - Dentro de un **túnel**, ni a su entrada o salida.
      - Cerca de **ciclistas**, que pueden perder el equilibrio con el susto.
      - Al adelantar o sobrepasar **animales**, que pueden espantarse.
concepts:
  - id: c6-espejo-senal-maniobra
    title: El orden de una maniobra
    rule: La secuencia es espejo, señalización, maniobra. No señalices un cambio de pista hasta saber que podrás hacerlo.
    source: p. 86
    page: avisar
    questions:
      - variation: 1
        text: ¿Cuál es la secuencia correcta para cambiarte de pista?
        answer: Mirar los espejos, señalizar y desplazarme
        wrong:
          - text: Señalizar, mirar los espejos y desplazarme
            note: Así anuncias una maniobra sin saber todavía si es posible.
          - text: Mirar los espejos y señalizar al desplazarme
            note: La señal debe darse antes de empezar a moverte, con tiempo.
        explanation: Primero averiguas si hay espacio, luego avisas y al final te mueves.
      - variation: 2
        situation: true
        text: Quieres pasarte a la pista izquierda, pero en el espejo ves una moto que está por sobrepasarte. ¿Cuándo enciendes el intermitente?
        answer: Después de que pase y vea la pista libre
        wrong:
          - text: De inmediato, antes de que me alcance
            note: Puede creer que te cruzarás ya, y frenar o esquivarte de golpe.
          - text: Cuando la tenga justo a mi costado
            note: Con la moto al lado todavía no puedes cambiarte, y la señal puede asustarla.
        explanation: El cambio de pista se señaliza cuando ya tienes la seguridad de poder hacerlo.
      - variation: 3
        situation: true
        text: Estacionada junto a la solera, Elena mira los espejos, ve que no viene nadie y sale a la pista. ¿Qué le faltó?
        answer: Señalizar después de mirar
        wrong:
          - text: Señalizar antes de mirar
            note: El espejo va primero y la señal, después.
          - text: Nada, porque no venía nadie
            note: Partir desde la orilla se señaliza; puede haber alguien a quien no vio.
        explanation: Ponerse en movimiento desde el borde es una maniobra, y lleva los mismos tres pasos que las demás.
  - id: c6-intermitente-es-aviso
    title: Lo que dice un intermitente
    rule: El intermitente anuncia hacia dónde irá ese vehículo. No da preferencia, no libera del cuidado ni invita a adelantar.
    source: pp. 85-86
    page: avisar
    questions:
      - variation: 1
        situation: true
        text: Llevas un rato detrás de este camión en un camino rural, y de pronto enciende esas luces. ¿Cómo lo interpretas?
        picture: c6-camion-senaliza
        alt: Un camión delante de tu auto, con los intermitentes del lado izquierdo encendidos
        answer: Va a virar o desplazarse a la izquierda
        wrong:
          - text: Me avisa que está despejado para pasarlo
            note: Es una costumbre peligrosa; si vira mientras lo pasas, chocan.
          - text: Me advierte que viene alguien de frente
            note: El intermitente anuncia una maniobra propia, no el tránsito contrario.
        explanation: Un intermitente habla de lo que hará quien lo enciende. Quédate atrás hasta que el camión termine su maniobra.
      - variation: 2
        situation: true
        text: Tomás señaliza durante varios segundos para cambiarse de pista, pero el auto que viene por ella, algo más atrás, no reduce. ¿Quién tiene la preferencia?
        answer: El otro, por mucho que Tomás señalice
        wrong:
          - text: Tomás, por avisar con tiempo
            note: Facilitar el cambio es buena convivencia, pero la señal no da preferencia.
          - text: El otro, hasta que Tomás señalice por 30 metros
            note: Ninguna anticipación le da el paso ni lo libera de tener precaución.
        explanation: Señalizar a tiempo es una obligación, y hacer la maniobra sin riesgo es otra. Cumplir una no reemplaza la otra.
      - variation: 3
        text: En una carretera, ¿cuál de estos es un uso correcto del intermitente izquierdo?
        answer: Avisar a quien me sigue que saldré a adelantar
        wrong:
          - text: Avisar a quien me sigue que puede pasarme
            note: Es una costumbre peligrosa, porque esa señal significa que tú irás a la izquierda.
          - text: Pedir espacio a quien viene a mi lado
            note: La señal no abre el paso; se enciende cuando ya sabes que puedes cambiarte.
        explanation: La señal debe ser inequívoca. Si la usas para dar otros mensajes, quien te sigue ya no sabe si vas a moverte.
  - id: c6-anticipacion-viraje
    title: Cuándo señalizar un viraje
    rule: Señaliza un viraje al menos 30 metros antes, y más cuanto más rápido vayas. En una carretera de 100 km/h, unos 300 a 400 metros.
    source: pp. 86, 91-92
    page: anticipacion
    questions:
      - variation: 1
        situation: true
        text: Vas a doblar en la próxima esquina del centro de Temuco. ¿Con qué anticipación mínima debes señalizar?
        answer: 30 metros
        wrong:
          - text: 10 metros
            note: A esa distancia ya estás frenando, y el aviso llega tarde.
          - text: 20 metros
            note: Faltan 10 metros para el mínimo exigido.
        explanation: Ese tramo da a quienes te siguen y a los peatones unos segundos para entender lo que harás.
      - variation: 2
        situation: true
        text: Vas a 100 km/h por una carretera y virarás hacia un camino lateral. ¿Desde dónde es razonable señalizar?
        answer: Unos 300 a 400 metros antes
        wrong:
          - text: Unos 30 a 40 metros antes
            note: A esa velocidad es apenas un segundo de aviso.
          - text: Unos 80 a 100 metros antes
            note: Son unos tres segundos, y para entonces ya tendrías que estar frenando.
        explanation: A 100 km/h, esa distancia equivale a poco más de diez segundos. Así nadie se sorprende cuando empieces a frenar.
      - variation: 3
        situation: true
        text: Marcela señaliza todos sus virajes exactamente 30 metros antes, en ciudad y en carretera. ¿Qué debería corregir?
        answer: Avisar antes cuando va más rápido
        wrong:
          - text: Avisar antes cuando vira a la izquierda
            note: El mínimo es el mismo hacia ambos lados.
          - text: Nada, esa distancia sirve en toda vía
            note: Es un mínimo, y en carretera se queda muy corto.
        explanation: Lo que necesitan los demás es tiempo. A mayor velocidad, el mismo tiempo exige muchos más metros.
  - id: c6-senales-de-brazo
    title: Señales con el brazo
    rule: Brazo izquierdo horizontal, viraje a la izquierda; en ángulo recto hacia arriba, a la derecha; hacia abajo, frenar o detenerse.
    source: pp. 86-87
    page: brazo
    questions:
      - variation: 1
        situation: true
        text: Quien conduce el auto de adelante hace este gesto. ¿Qué anuncia?
        picture: c6-brazo-arriba
        alt: Un auto visto desde atrás. Por la ventana izquierda sale un brazo doblado en ángulo recto hacia arriba
        answer: Que virará a la derecha
        wrong:
          - text: Que va a detenerse
            note: La detención se indica con el brazo hacia abajo.
          - text: Que virará a la izquierda
            note: Para la izquierda, el brazo va horizontal.
        explanation: Como el brazo izquierdo no puede apuntar a la derecha, se dobla hacia arriba para indicar ese lado.
      - variation: 2
        situation: true
        text: Vas detrás de este auto. ¿Para qué debes prepararte?
        picture: c6-brazo-abajo
        alt: Un auto visto desde atrás. Por la ventana izquierda sale un brazo extendido hacia abajo
        answer: Para que frene o se detenga
        wrong:
          - text: Para que doble a la izquierda
            note: Ese viraje se avisa con el brazo horizontal.
          - text: Para pasarlo, como me lo indica
            note: Ninguna señal de brazo invita a adelantar.
        explanation: El brazo hacia abajo cumple el papel de las luces de freno.
      - variation: 3
        situation: true
        text: Se quemó un intermitente y, camino al taller, debes virar a la izquierda. ¿Cómo lo avisas?
        answer: Con el brazo estirado en forma horizontal
        wrong:
          - text: Con el brazo doblado hacia arriba
            note: Ese gesto anuncia un viraje a la derecha.
          - text: Con las luces de emergencia encendidas
            note: Advierten de un vehículo detenido, no de un viraje.
        explanation: Las señales de brazo son una alternativa válida a las luces. Para la izquierda, la mano apunta directo hacia ese lado.
  - id: c6-luces-que-avisan
    title: Las luces traseras como aviso
    rule: Un toque al freno alerta a quien te sigue, las luces de emergencia advierten un desperfecto o riesgo y las blancas traseras indican retroceso.
    source: p. 87
    page: luces-y-bocina
    questions:
      - variation: 1
        situation: true
        text: En un estacionamiento, el auto que está delante de ti enciende estas luces. ¿Qué significan?
        picture: c6-luces-blancas-traseras
        alt: Un auto visto desde atrás, con dos luces blancas encendidas
        answer: Que va a retroceder
        wrong:
          - text: Que quedó estacionado
            note: Las blancas no son luces de estacionamiento; el auto está por moverse.
          - text: Que usa los neblineros
            note: Atrás, la luz blanca corresponde a la marcha atrás.
        explanation: Las luces blancas traseras se encienden al poner reversa. Déjale espacio, porque puede no haberte visto.
      - variation: 2
        situation: true
        text: Pronto tendrás que bajar la velocidad y quien te sigue parece no haberlo notado. ¿Cómo se lo adviertes?
        answer: Pisando apenas el freno para encender sus luces
        wrong:
          - text: Poniendo el intermitente derecho un momento
            note: Anunciarías un viraje que no vas a hacer.
          - text: Bajando un cambio para frenar con el motor
            note: Así pierdes velocidad sin que se encienda ninguna luz.
        explanation: Las luces de freno se encienden con un toque ligero del pedal, antes de que el auto frene de verdad.
      - variation: 3
        text: ¿Cuál de estos es un uso correcto de las luces intermitentes de emergencia?
        answer: Advertir que quedé detenido por una falla
        wrong:
          - text: Advertir que dejo a un pasajero en doble fila
            note: Las luces no autorizan una detención prohibida.
          - text: Advertir que voy lento buscando una calle
            note: No hay un desperfecto ni un riesgo, y con ellas encendidas no puedes señalizar un viraje.
        explanation: Estas luces dicen «aquí hay un vehículo detenido o un riesgo». Usarlas para otra cosa les quita credibilidad.
  - id: c6-uso-de-la-bocina
    title: El uso de la bocina
    rule: Usa la bocina solo si es estrictamente necesario para prevenir un siniestro; nunca en túneles, cerca de ciclistas ni al pasar animales.
    source: p. 87
    page: luces-y-bocina
    questions:
      - variation: 1
        text: ¿En cuál de estos casos está permitido tocar la bocina?
        answer: Un auto retrocede hacia el mío sin haberme visto
        wrong:
          - text: Voy a sobrepasar a un ciclista que no me ha visto
            note: Cerca de ciclistas no se toca, porque el susto puede hacerlos caer.
          - text: Voy a entrar a un túnel angosto y sin iluminación
            note: En los túneles y sus accesos no se toca la bocina.
        explanation: La bocina se reserva para cuando es estrictamente necesaria para evitar un siniestro, como ese choque inminente.
      - variation: 2
        situation: true
        text: En un camino de Colchagua vas a pasar a un huaso a caballo y, más allá, a una ciclista. ¿A quién corresponde avisarle con la bocina?
        answer: A ninguno de los dos
        wrong:
          - text: A la ciclista, con un toque breve
            note: Un bocinazo puede asustarla y hacerla caer.
          - text: A ambos, desde lejos
            note: No se usa ni cerca de ciclistas ni al pasar animales.
        explanation: El ruido puede espantar al caballo y desequilibrar a la ciclista. Lo que los protege es que pases lento y lejos.
      - variation: 3
        situation: true
        text: Don Luis da un toque de bocina en cada esquina sin semáforo de su barrio, «por si viene alguien». ¿Es correcto?
        answer: No, se usa solo ante un peligro concreto
        wrong:
          - text: Sí, basta con que busque prevenir un siniestro
            note: Además tiene que ser estrictamente necesario, y una rutina no lo es.
          - text: No, salvo que lo haga en horario diurno
            note: La regla de la bocina no depende de la hora.
        explanation: Una esquina se resuelve bajando la velocidad y mirando. La bocina queda para cuando no hay otra forma de evitar un siniestro.
