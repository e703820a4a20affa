id: t5-motos-y-animales
title: Motos, caballos y carretas
pages:
  - key: motos
    title: La moto que no viste
    body: |
      «Miré y no venía nadie». Es lo que suele decir quien acaba de chocar con una moto. Y es verdad que miró, pero buscaba autos.

      Una motocicleta es **pequeña y difícil de ver**: cabe entera detrás de otro vehículo. Además suele venir **rápido**, así que cuesta percibirla a tiempo. Por eso los choques con motos son frecuentes en las **intersecciones**.

      ![En un cruce, un camión tapa a una moto que viene detrás de él](c5-moto-tapada)

      Antes de cruzar o virar, da una segunda mirada dedicada a las motos, sobre todo si acaba de pasar un vehículo grande.

      Cada vez hay más, porque son ágiles y ocupan poco espacio. Pero **no tienen carrocería**: el golpe que a ti te abolla una puerta puede matar a quien va en moto, aunque lleve casco. Su probabilidad de morir es **mucho más alta** que en un vehículo cerrado.

      También encontrarás **triciclos motorizados de carga**. Son igual de desprotegidos, pero suelen ir **lento**, y los alcanzas antes de lo que crees.
  - key: caballos
    title: Jinetes y carretas
    body: |
      En el campo, el camino también es de quienes van a caballo o en carreta. Avanzan muy lento y por la orilla, así que pon especial atención en las **curvas a la derecha**: ahí tu propia orilla queda escondida hasta el último momento.

      Esta señal te advierte que circulan **carretelas**, tiradas por animales:

      ![Rombo amarillo con un caballo que tira una carreta](sign-PO-4)

      Cuando alcances a un jinete o a una carreta:

      1. Reduce la velocidad y **no te acerques demasiado**.
      2. Si vienen vehículos en contra, **espera a que pasen todos**.
      3. Adelanta con suavidad, dejando una distancia lateral prudente.

      Un animal no entiende avisos: se asusta, y puede saltar hacia tu auto o botar a quien lo monta. Cerca de uno, **no toques la bocina, no hagas cambios de luces y no aceleres el motor**.

      Lo mismo vale para el ganado que anuncia la señal de **animales en la vía**:

      ![Rombo amarillo con una vaca](sign-PO-5)
concepts:
  - id: c5-motos-en-cruces
    title: Ver a las motos
    rule: Las motos son pequeñas, suelen ir rápido y cuesta verlas a tiempo. Búscalas con especial cuidado en los cruces.
    source: p. 71
    page: motos
    questions:
      - variation: 1
        situation: true
        text: Manejas por Iquique a la hora del reparto de almuerzos. ¿Dónde debes cuidarte especialmente de chocar con una moto?
        answer: En las intersecciones
        wrong:
          - text: En las curvas cerradas
            note: Piden cuidado, pero las colisiones con motos se repiten en los cruces.
          - text: En los lomos de toro
            note: Ahí todos van lento y en el mismo sentido.
        explanation: En un cruce decides con una mirada rápida, y una moto es fácil de pasar por alto.
      - variation: 2
        text: Un conductor mira a ambos lados, entra a un cruce y choca con una moto que venía por la otra calle y «salió de la nada». ¿Qué suele explicar que no la viera?
        answer: Su tamaño pequeño y la rapidez con que llega
        wrong:
          - text: Su posición en el punto ciego de los espejos
            note: Los puntos ciegos de los espejos importan al cambiar de pista; esta moto venía por la otra calle.
          - text: Su marcha lenta y pegada a la solera
            note: Eso describe a un triciclo de carga; las motos suelen venir rápido.
        explanation: Una moto ocupa muy poco en tu campo visual y cubre la distancia en segundos. Hay que buscarla a propósito.
      - variation: 3
        situation: true
        text: Esperas para atravesar una avenida de doble sentido y lo único que ves venir es un camión. ¿Cuándo avanzas?
        answer: Cuando se haya alejado y veas la pista que tapaba
        wrong:
          - text: Apenas pase, despacio y con el pie listo en el freno
            note: Aunque salgas despacio, te pones en el camino de una moto que el camión puede ocultar.
          - text: Apenas pase, tras comprobar que no se oye otro motor
            note: El ruido del camión tapa el de una moto.
        explanation: Una moto cabe entera detrás de un vehículo grande. Da una segunda mirada cuando ya nada te tape la calle.
  - id: c5-sin-carroceria
    title: Motos y triciclos de carga
    rule: Motos y triciclos de carga no tienen carrocería, por lo que un choque es fácilmente fatal para quien los conduce. Los triciclos, además, van lento.
    source: p. 71
    page: motos
    questions:
      - variation: 1
        text: A igual velocidad, ¿por qué un choque es mucho más mortal en moto que en auto?
        answer: Porque no hay una estructura que absorba el golpe
        wrong:
          - text: Porque los frenos de una moto son menos eficaces
            note: Los frenos influyen antes del choque; lo que lo vuelve fatal es la falta de carrocería.
          - text: Porque el estanque va expuesto y puede incendiarse
            note: El peligro principal no es el fuego, sino el impacto directo en el cuerpo.
        explanation: En un auto, la carrocería se deforma y recibe buena parte del impacto. En una moto, todo llega a la persona.
      - variation: 2
        situation: true
        text: Cerca de la Vega Central divisas un triciclo motorizado de carga más adelante, en tu pista. ¿Qué debes tener en cuenta?
        answer: Suele ir lento y su conductor va desprotegido
        wrong:
          - text: Suele ir lento, pero protege como un auto chico
            note: En general no tiene una carrocería que proteja a quien lo conduce.
          - text: Suele ir rápido y zigzaguear como una moto
            note: Estos triciclos circulan a velocidad reducida.
        explanation: Lo alcanzarás antes de lo que crees, y un topón que sería menor entre autos puede herir de gravedad a quien lo maneja.
      - variation: 3
        situation: true
        text: Un amigo cambia su auto por una moto y se compra un buen casco y un traje protector. Si choca, ¿cómo es ahora su probabilidad de morir?
        answer: Mucho más alta, incluso con todo ese equipo puesto
        wrong:
          - text: Apenas más alta, porque el equipo absorbe el golpe
            note: El equipo es vital, pero no reemplaza a una carrocería.
          - text: Mucho más alta en carretera y parecida en ciudad
            note: También en la ciudad recibe el golpe con el cuerpo.
        explanation: Ningún equipo iguala la protección de un vehículo cerrado. Por eso los motociclistas son usuarios vulnerables.
  - id: c5-jinetes-y-carretas
    title: Jinetes y carretas
    rule: En el campo, cuenta con jinetes y carretas, sobre todo en curvas a la derecha. Espera a distancia y adelanta con espacio cuando no venga nadie.
    source: pp. 70-71, 155
    page: caballos
    questions:
      - variation: 1
        situation: true
        text: Recorres un camino de Colchagua donde es común andar a caballo. ¿En qué lugar debes estar más pendiente de encontrar a un jinete?
        answer: En las curvas a la derecha
        wrong:
          - text: En las curvas a la izquierda
            note: En ellas tu orilla queda por fuera de la curva y se ve con más anticipación.
          - text: En las rectas con berma ancha
            note: Ahí lo ves de lejos y tiene espacio fuera de tu pista.
        explanation: El jinete va por tu orilla, y en una curva a la derecha esa orilla queda oculta hasta que estás encima.
      - variation: 2
        situation: true
        text: Alcanzas a un huaso que cabalga por la orilla, en tu mismo sentido. En contra viene una fila de autos. ¿Qué haces?
        answer: Lo sigues de lejos hasta que termine la fila
        wrong:
          - text: Lo sigues de cerca hasta que termine la fila
            note: Un auto encima puede asustar al caballo y te deja sin margen.
          - text: Lo pasas muy despacio sin salir de tu pista
            note: Dentro de tu pista no te queda una distancia lateral prudente.
        explanation: Para pasar a un caballo necesitas abrirte, y para eso la pista contraria debe estar libre. Mientras tanto, no te acerques.
      - variation: 3
        situation: true
        text: Cerca de Cañete encuentras esta señal a la orilla del camino. ¿Qué te anuncia?
        picture: sign-PO-4
        alt: Rombo amarillo con un caballo y una carreta
        answer: Que puedes alcanzar vehículos muy lentos en tu pista
        wrong:
          - text: Que desde ahí no pueden circular las carretas
            note: La prohibición es un disco de borde rojo con una diagonal.
          - text: Que hay una senda aparte para jinetes
            note: No indica una senda aparte; las carretas van por tu misma calzada.
        explanation: Advierte que hay carretelas en la vía. Prepárate para reducir la velocidad y esperar antes de adelantar.
  - id: c5-no-asustar-animales
    title: Cerca de un animal
    rule: Cerca de animales no toques la bocina, no hagas señales con las luces ni aceleres el motor, porque se asustan.
    source: pp. 71, 155
    page: caballos
    questions:
      - variation: 1
        situation: true
        text: Vas a adelantar a una carreta y su conductor no ha mirado hacia atrás. ¿Cómo haces la maniobra?
        answer: Despacio, sin llamar la atención de su conductor
        wrong:
          - text: Despacio, tras avisarle con un cambio de luces
            note: Los destellos también espantan a un animal.
          - text: Despacio, tras avisarle con un toque suave de bocina
            note: Hasta un toque breve puede asustar al caballo.
        explanation: El aviso le llega también al animal, que puede reaccionar de golpe. Lo seguro es pasar lento, lejos y sin sobresaltos.
      - variation: 2
        situation: true
        text: Poco después de esta señal, te encuentras en tu pista justo con lo que anunciaba. ¿Cómo consigues pasar?
        picture: sign-PO-5
        alt: Rombo amarillo con la silueta de una vaca
        answer: Te detienes y dejas que se aparten por su cuenta
        wrong:
          - text: Te detienes y los apartas con cambios de luces
            note: Las luces pueden espantar a los animales en cualquier dirección, también hacia ti.
          - text: Te detienes y los apartas con toques suaves de bocina
            note: Aunque sea suave, la bocina puede asustarlos.
        explanation: La señal advierte animales en la vía. Uno asustado es impredecible, así que no intentes arrearlo con el auto.
      - variation: 3
        text: Para estar poco rato junto a un jinete, Rodrigo se abre a la pista contraria, que está libre, y lo adelanta en segunda, a altas revoluciones y sin tocar la bocina. ¿Qué hizo mal?
        answer: Exigirle tanto al motor mientras pasaba
        wrong:
          - text: Pasar sin darle un aviso sonoro al jinete
            note: En eso acertó; la bocina espanta a los animales.
          - text: Salirse por completo de su pista
            note: Abrirse es lo que le permite dejar una distancia lateral prudente.
        explanation: Un acelerón puede hacer que el caballo salte o bote al jinete. Junto a un animal se pasa con suavidad, aunque tome más tiempo.
