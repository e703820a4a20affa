id: t6-senales-reglamentarias
title: Señales reglamentarias
pages:
  - key: familias
    title: Primero, la forma y el color
    body: |
      No hace falta memorizar las señales una por una. Se agrupan en cuatro familias, y la forma y el color te dicen de cuál se trata antes de que distingas el dibujo.

      ![Una señal de cada familia: reglamentaria, de advertencia, informativa y transitoria](c6-senales-familias)

      Las **reglamentarias** son las que mandan. Comunican prioridades, prohibiciones, restricciones, obligaciones y autorizaciones, y desobedecerlas es una **infracción**, aunque no pase nada. Casi todas son redondas o rectangulares y llevan su símbolo o su número dentro de un **anillo rojo**, llamado orla.

      Algunas se salen del molde, pero obligan igual:

      ![Señales PARE, Ceda el paso, Paso obligado, Solo bicicletas, Permitido virar con luz roja y Estacionamiento reservado](c6-senales-sin-orla)

      **PARE** es un octágono rojo. **Ceda el paso** es un triángulo con la punta hacia abajo, y no necesita palabras: la prioridad es de quienes van por la otra vía. Los discos azules indican por dónde pasar o quién puede circular, y el anillo verde **autoriza** algo, como virar con luz roja.
  - key: prohibiciones
    title: La barra roja prohíbe
    body: |
      Cuando una **barra diagonal** cruza el anillo rojo, lo dibujado está prohibido. Si es una flecha, léela como tu propia trayectoria, de abajo hacia arriba.

      ![Señales que prohíben entrar, virar a la izquierda, a la derecha o en U, bloquear el cruce y tocar la bocina](c6-senales-prohibiciones)

      - **No entrar** es una flecha recta tachada. No puedes ingresar a esa vía.
      - **No virar izquierda** y **No virar derecha** muestran una flecha doblada en ángulo recto.
      - **No virar en U** muestra una flecha que se devuelve. Prohíbe dar media vuelta, pero no doblar hacia la calle que cruza.

      Otras dos cuesta adivinarlas:

      - **No bloquear cruce** muestra un auto sobre una zona cuadriculada. No entres a la intersección si vas a quedar detenido en ella, aunque tengas luz verde.
      - **Silencio** muestra una corneta. No toques la bocina.

      Algunas prohibiciones vienen en una placa blanca con el texto debajo, como «No cambiar de pista» o «No peatones».
  - key: fin-restriccion
    title: Dónde empieza y dónde termina
    body: |
      Muchas señales no valen para un punto, sino para todo un tramo. Es el caso de **No adelantar**, que muestra **dos autos lado a lado**, tachados. Desde ella debes quedarte detrás del vehículo que te antecede, aunque vaya lento y veas el camino despejado.

      ![Señales No adelantar y Fin restricción](c6-senales-inicio-y-fin)

      ¿Hasta dónde? Para decírtelo existe **Fin restricción**. Es una señal reglamentaria sin nada de rojo: un círculo negro, cruzado por líneas delgadas, con un símbolo gris adentro.

      Ese símbolo es la clave. La señal pone término **únicamente a la restricción dibujada en el círculo**. En el ejemplo son los dos autos, así que se acaba la prohibición de adelantar.

      > Todo lo demás sigue vigente. Si en ese camino había además un límite de 60 km/h, debes seguir respetándolo, incluso mientras adelantas.
  - key: quien-circula
    title: Quién puede circular
    body: |
      El mismo vehículo dibujado puede significar dos cosas opuestas. **Tachado dentro de un anillo rojo**, tiene **prohibido circular** por esa vía. A los demás vehículos la señal no los afecta.

      ![Señales que prohíben vehículos de carga, buses, motocicletas, bicicletas, maquinaria agrícola y tracción animal](c6-senales-vehiculos-prohibidos)

      El camión representa a los vehículos de carga; los buses tienen su propia señal. También hay una para los carros de mano y otra para todos los vehículos motorizados.

      **En blanco sobre un disco azul**, en cambio, ese vehículo es el **único** que puede usar la vía o la pista. No es un aviso ni una sugerencia.

      ![Señales Solo bicicletas, Solo motocicletas, Solo transporte público, Vía segregada de buses y dos superficies segregadas](c6-senales-vias-exclusivas)

      Si una **línea vertical** divide el disco, la superficie es **segregada**: cada cual va por el lado en que aparece dibujado, sin invadir el otro. Puede separar autos de buses, vehículos motorizados de ciclos, o peatones de ciclos.
  - key: medidas
    title: Números que ponen un tope
    body: |
      Un número dentro del anillo rojo es un **límite**, no una recomendación, y pasarlo es una infracción. Si va solo, es la **velocidad máxima** en km/h. Cuando es una velocidad mínima, la señal lo dice con todas sus letras.

      Si el número lleva metros o toneladas, limita el tamaño o el peso de los vehículos que pueden pasar, con su carga incluida.

      ![Señales de velocidad máxima, altura máxima, ancho máximo, largo máximo, peso máximo y peso máximo por eje](c6-senales-medidas)

      Para no confundirlas, imagina que los triángulos negros son una prensa que aprieta tu vehículo:

      - Si están **arriba y abajo**, es la **altura máxima**.
      - Si están **a los lados**, es el **ancho máximo**.
      - Un camión de perfil sobre dos flechas indica el **largo máximo**.

      Con las toneladas, fíjate en si hay dibujo. La cifra sola es el **peso máximo** del vehículo completo. Sobre un par de ruedas unidas por una barra, es el **peso máximo por eje**: ningún eje puede cargar más que eso, aunque el total sea mayor.
  - key: obligaciones
    title: Rojo sin barra no es «prohibido»
    body: |
      Este es el error más común al estudiar señales: ver un anillo rojo y pensar que algo está prohibido. En Chile, lo que prohíbe es la barra. Un dibujo **sin tachar** dentro del anillo muestra lo que **debes hacer**.

      ![Señales Dirección obligada, Mantenga su derecha, Vehículo pesado mantenga su derecha, Luces encendidas, Tránsito de peatones y Pare niños](c6-senales-obligaciones)

      - **Dirección obligada:** una flecha sola. Debes seguir hacia donde apunta, sin otra opción.
      - **Mantenga su derecha:** una flecha que «empuja» un auto. No te pide virar, sino circular por el lado derecho. Con un camión, la orden es para los **vehículos pesados**.
      - **Luces encendidas:** un foco con sus rayos. Enciéndelas, aunque sea de día.
      - **Tránsito de peatones:** una flecha hacia una persona. Indica por qué lado se camina.
      - **Pare niños:** detente para que crucen.

      Del mismo tipo son varias que llevan la orden escrita, como **Control**, **Uso obligatorio de cadenas** o las que dan **preferencia a los ciclistas** cuando viras o cambias de pista.
  - key: discos-azules
    title: Flechas sobre azul
    body: |
      Cuando hay una isla, un bandejón u otro obstáculo en la calzada, un **disco azul** con flechas blancas te dice **por qué lado pasarlo**. Aunque no tenga rojo, es una señal reglamentaria.

      ![Señales Paso obligado izquierda, Paso obligado derecha, Paso vértice y Minirrotonda](c6-senales-pasos)

      Las flechas apuntan hacia abajo porque señalan un lugar del suelo. No anuncian una bajada ni te mandan a virar en la esquina.

      - **Paso obligado:** una sola flecha en diagonal. Pasa por el lado de la señal hacia el que apunta.
      - **Paso vértice:** dos flechas que se abren. La isla divide pistas de tu mismo sentido, y puedes pasar por **cualquiera de los dos lados**.
      - **Minirrotonda:** tres flechas en círculo. Rodea el centro en el sentido que muestran, contrario al de los punteros del reloj, de modo que quede **a tu izquierda**. Vale aunque el centro sea apenas un círculo pintado.
  - key: sentidos
    title: Hacia dónde va la calle
    body: |
      En las esquinas, por lo general junto al nombre de la calle, verás unas **placas negras** con un dibujo blanco. Parecen un simple dato, pero son reglamentarias. Búscalas antes de virar o de cruzar.

      ![Señales Tránsito en un solo sentido, Tránsito en ambos sentidos, Tránsito peatonal, Circulación en ambos sentidos y Preferencia al sentido contrario](c6-senales-sentidos)

      - **Tránsito en un solo sentido:** por esa calle se circula únicamente hacia donde apunta la flecha. No te obliga a entrar en ella; lo que no puedes es tomarla al revés.
      - **Tránsito en ambos sentidos:** la flecha tiene dos puntas, y pueden venir vehículos desde los dos lados.
      - **Tránsito peatonal:** la calle es para quienes van a pie.

      Hay otras dos con un par de flechas verticales, una que sube y otra que baja, dentro de un anillo rojo. Sin texto, es **Circulación en ambos sentidos**: tu vía tiene tránsito de frente, así que conserva la derecha. Solo cuando lo dice su placa es **Preferencia al sentido contrario**, y entonces pasa primero quien viene hacia ti.
concepts:
  - id: c6-senal-reglamentaria
    title: Reconocer una señal reglamentaria
    rule: Las señales reglamentarias obligan, y desobedecerlas es una infracción. Suelen llevar un anillo rojo, salvo algunas como PARE, Ceda el paso y los discos azules.
    source: pp. 80, 150-151
    page: familias
    questions:
      - variation: 1
        situation: true
        text: Llegas a un cruce y encuentras esta señal, sin ningún texto. ¿Qué clase de mensaje te da?
        picture: sign-RPI-1
        alt: Triángulo blanco de borde rojo, con la punta hacia abajo
        answer: Una orden sobre quién tiene la prioridad de paso
        wrong:
          - text: Una advertencia de que el cruce es peligroso
            note: En Chile las advertencias son rombos amarillos, no triángulos.
          - text: Una prohibición de continuar por esa calle
            note: La señal No entrar es un círculo con una flecha tachada.
        explanation: Es Ceda el paso. No tiene el anillo rojo habitual, pero es reglamentaria y te obliga a dar la preferencia a la otra vía.
      - variation: 2
        situation: true
        text: En un camino recto y despejado pasas junto a esta señal y sigues a 65 km/h. ¿Qué clase de mensaje desatendiste?
        page: medidas
        picture: sign-RR-1
        alt: Círculo blanco de borde rojo con el número 50
        answer: Una restricción, así que cometí una infracción
        wrong:
          - text: Una advertencia, así que respondo si hay un siniestro
            note: Las advertencias son rombos amarillos. Esta señal obliga aunque no pase nada.
          - text: Una recomendación, así que fui imprudente
            note: El anillo rojo identifica una señal que obliga, no una que aconseja.
        explanation: Un número dentro del anillo rojo es la velocidad máxima. Transgredir una señal reglamentaria es una infracción, esté como esté el camino.
      - variation: 3
        text: ¿Cuál de estas señales es reglamentaria?
        answer: Un disco azul con una flecha blanca
        wrong:
          - text: Un rombo amarillo con una flecha negra
            note: El rombo amarillo es una señal de advertencia.
          - text: Un rectángulo verde con una flecha blanca
            note: El rectángulo verde es una señal informativa.
          - text: Un rombo naranja con una flecha negra
            note: El rombo naranja es una señal transitoria, propia de las obras.
        explanation: Los discos azules, como Paso obligado, están entre las reglamentarias que no llevan anillo rojo.
  - id: c6-senal-maniobra-prohibida
    title: Señales de maniobras prohibidas
    rule: La barra roja prohíbe la maniobra dibujada. Una flecha recta tachada es No entrar; una que se devuelve, No virar en U, y un auto sobre una cuadrícula, No bloquear cruce.
    source: pp. 150-151
    page: prohibiciones
    questions:
      - variation: 1
        situation: true
        text: Al comienzo de la cuadra que tienes al frente está esta señal. ¿Qué te prohíbe?
        picture: sign-RPO-1
        alt: Círculo de borde rojo con una flecha recta hacia arriba, tachada
        answer: Ingresar a esa vía
        wrong:
          - text: Adelantar en esa vía
            note: No adelantar muestra dos autos lado a lado.
          - text: Pasar sin detenerme
            note: La detención obligatoria se ordena con la señal PARE.
        explanation: Es No entrar. La flecha representa tu avance, y la barra lo prohíbe.
      - variation: 2
        situation: true
        text: En el cruce de una avenida ves esta señal y ninguna otra. ¿Qué maniobras te impide?
        picture: sign-RPO-2c
        alt: Círculo de borde rojo con una flecha que sube, se curva a la izquierda y baja, tachada
        answer: Únicamente dar media vuelta
        wrong:
          - text: Dar media vuelta y doblar a la izquierda
            note: El viraje a la izquierda se prohíbe con otra señal, de flecha en ángulo recto.
          - text: Dar media vuelta y seguir de frente
            note: Seguir de frente lo impide la señal No entrar, que tiene una flecha recta.
        explanation: Es No virar en U. Prohíbe la trayectoria que dibuja, la de regresar por la misma vía.
      - variation: 3
        situation: true
        text: Avanzas lento por el centro de Concepción y aparece esta señal. ¿Qué conducta es la que prohíbe?
        picture: sign-RPO-17
        alt: Círculo de borde rojo con un auto sobre una superficie cuadriculada, tachado
        answer: Quedar parado dentro de la intersección
        wrong:
          - text: Cambiarse de pista dentro de la intersección
            note: No cambiar de pista es una placa con una flecha y esas palabras escritas.
          - text: Dejar el auto estacionado sobre la vereda
            note: Las señales de estacionamiento usan la letra E; la cuadrícula representa un cruce.
        explanation: Es No bloquear cruce. Entra a la intersección únicamente si tienes espacio para salir de ella.
  - id: c6-senal-fin-restriccion
    title: Inicio y fin de una restricción
    rule: Una restricción como No adelantar rige desde su señal. Fin restricción termina únicamente la que aparece dibujada dentro de su círculo.
    source: pp. 80, 150-151
    page: fin-restriccion
    questions:
      - variation: 1
        situation: true
        text: Camino a Pichilemu pasas esta señal. ¿Qué restricción empieza ahí?
        picture: sign-RPO-3
        alt: Círculo de borde rojo con dos autos, uno junto al otro, tachados
        answer: No puedo adelantar a otros vehículos
        wrong:
          - text: No puedo detenerme en doble fila
            note: Las prohibiciones de estacionar o detenerse muestran una E tachada.
          - text: No puedo seguir si viene otro de frente
            note: Eso lo ordena Preferencia al sentido contrario, que muestra dos flechas.
        explanation: Los dos autos lado a lado representan un adelantamiento, y la barra lo prohíbe desde ese punto.
      - variation: 2
        situation: true
        text: Vienes por un tramo con máxima de 60 km/h y prohibición de adelantar. ¿Qué cambia al pasar esta señal?
        picture: sign-RR-9
        alt: Placa blanca con dos autos grises en un círculo negro cruzado por líneas finas, y el texto FIN RESTRICCIÓN
        answer: Puedo adelantar, pero sin superar los 60 km/h
        wrong:
          - text: Puedo adelantar y también superar los 60 km/h
            note: La señal no levanta todas las restricciones, sino la que dibuja.
          - text: Puedo superar los 60 km/h, pero sin adelantar
            note: En el círculo aparecen dos autos, no una velocidad.
        explanation: Fin restricción termina lo que muestra dentro del círculo, aquí No adelantar. El límite de velocidad sigue vigente.
      - variation: 3
        text: En un camino rigen varias restricciones a la vez y aparece una señal FIN RESTRICCIÓN. ¿Cuál de ellas termina?
        answer: Solo la que está dibujada en su círculo
        wrong:
          - text: La última que se había señalizado
            note: El orden en que aparecieron no importa.
          - text: Siempre la de velocidad máxima
            note: La señal sirve para distintas restricciones, según el símbolo que lleve.
        explanation: El símbolo gris del círculo identifica la restricción que se acaba. Las otras continúan.
  - id: c6-senal-quien-circula
    title: Vías prohibidas y exclusivas
    rule: Un vehículo tachado en un anillo rojo no puede circular por la vía. Sobre un disco azul, es el único que puede; si una línea divide el disco, cada cual va por su lado.
    source: pp. 80, 150-152, 159
    page: quien-circula
    questions:
      - variation: 1
        text: Un camión, un bus y un auto llegan a una calle con esta señal. ¿Cuáles pueden seguir por ella?
        picture: sign-RPO-5
        alt: Círculo de borde rojo con un vehículo grande de caja cerrada, tachado
        answer: El bus y el auto
        wrong:
          - text: Solamente el auto
            note: Los buses tienen su propia señal de prohibición, y esta no los incluye.
          - text: Los tres, si el camión no estaciona
            note: La señal le prohíbe circular, no estacionar.
        explanation: Prohíbe la circulación de vehículos de carga. No afecta a los que transportan pasajeros.
      - variation: 2
        situation: true
        text: Manejas tu auto y al inicio de una pista lateral ves esta señal. ¿Qué establece para esa pista?
        picture: sign-RO-15
        alt: Disco azul con una bicicleta blanca
        answer: Que por ella circulan solo las bicicletas
        wrong:
          - text: Que en ella tienen preferencia las bicicletas
            note: El disco azul no reparte preferencias, sino que excluye a los demás vehículos.
          - text: Que en ella suelen aparecer bicicletas
            note: Ese aviso se da con un rombo amarillo.
        explanation: Es Solo bicicletas, una señal reglamentaria. El vehículo dibujado sobre azul es el único que puede circular ahí.
      - variation: 3
        situation: true
        text: Entras a una calle de Ñuñoa que tiene esta señal. ¿Cómo se reparte el espacio?
        picture: sign-RO-13b
        alt: Disco azul dividido por una línea vertical, con un auto a la izquierda y una bicicleta a la derecha
        answer: Autos y motos por la izquierda; bicicletas por la derecha
        wrong:
          - text: Autos por la izquierda; motos y bicicletas por la derecha
            note: La moto es un vehículo motorizado y va por el lado del auto.
          - text: Todos comparten la calzada, y las bicicletas se orillan
            note: La línea vertical indica espacios separados, no compartidos.
        explanation: Es una superficie segregada entre motorizados y ciclos. El auto del dibujo representa a todos los vehículos motorizados.
  - id: c6-senal-medidas
    title: Límites de tamaño y peso
    rule: Los triángulos arriba y abajo limitan la altura, y a los lados, el ancho. Las toneladas solas limitan el peso total, y sobre un eje, el peso por eje.
    source: p. 151
    page: medidas
    questions:
      - variation: 1
        situation: true
        text: Conduces un furgón de 2 m de ancho y 2,6 m de alto. ¿Puedes seguir por una vía con esta señal?
        picture: sign-RR-7
        alt: Círculo de borde rojo con la medida 2,4 m entre dos triángulos, uno a cada lado
        answer: Sí, porque lo que limita es el ancho
        wrong:
          - text: No, porque lo que limita es la altura
            note: En la señal de altura, los triángulos van arriba y abajo.
          - text: Sí, porque el límite es para camiones
            note: Rige para cualquier vehículo que supere esa medida.
        explanation: Los triángulos a los lados indican ancho máximo, y tus 2 m caben en los 2,4 m permitidos.
      - variation: 2
        text: ¿A qué se refiere la medida que aparece en esta señal?
        picture: sign-RR-6
        alt: Círculo de borde rojo con la medida 4,2 m entre un triángulo superior y otro inferior
        answer: A la altura máxima de los vehículos
        wrong:
          - text: Al largo máximo de los vehículos
            note: El largo máximo se indica con un camión de perfil sobre dos flechas.
          - text: A la distancia mínima entre vehículos
            note: Los triángulos encierran una medida del propio vehículo.
          - text: Al ancho máximo de los vehículos
            note: Para el ancho, los triángulos van a izquierda y derecha.
        explanation: Un triángulo baja desde el techo y otro sube desde el suelo. Entre ambos debe caber el vehículo con su carga.
      - variation: 3
        situation: true
        text: Tu camioneta cargada pesa 3 toneladas, repartidas por igual entre adelante y atrás. ¿Puedes seguir por un camino con esta señal?
        picture: sign-RR-5
        alt: Círculo de borde rojo con el texto 2 TON sobre dos ruedas unidas por una barra
        answer: Sí, porque ningún eje supera las 2 toneladas
        wrong:
          - text: No, porque el total supera las 2 toneladas
            note: El límite de peso total muestra la cifra sola, sin el dibujo de las ruedas.
          - text: No, porque prohíbe los vehículos de carga
            note: Esa prohibición muestra un camión tachado.
        explanation: La señal fija el peso máximo por eje. Cada uno de los tuyos carga 1,5 toneladas.
  - id: c6-senal-obligacion
    title: Anillo rojo sin barra
    rule: Un dibujo sin tachar dentro del anillo rojo muestra lo que debes hacer, como seguir una dirección, mantener tu derecha o llevar las luces encendidas.
    source: p. 152
    page: obligaciones
    questions:
      - variation: 1
        situation: true
        text: A mediodía, en un camino de montaña, encuentras esta señal. ¿Qué te exige?
        picture: sign-RO-9
        alt: Círculo de borde rojo con un foco de perfil y sus rayos
        answer: Circular con las luces encendidas desde ahí
        wrong:
          - text: No usar las luces altas en ese tramo
            note: Para ser una prohibición, el dibujo tendría que estar tachado.
          - text: Encender las luces solo si baja la visibilidad
            note: La orden no depende de la hora ni del tiempo.
        explanation: Es Luces encendidas. El anillo rojo sin barra manda hacer lo que muestra, también de día.
      - variation: 2
        situation: true
        text: Pensabas seguir derecho, pero en la esquina enfrentas esta señal. ¿Qué opciones tienes?
        picture: sign-RO-3
        alt: Círculo de borde rojo con una flecha horizontal que apunta a la derecha
        answer: Solo virar a la derecha
        wrong:
          - text: Cualquiera, menos virar a la derecha
            note: No virar derecha lleva una flecha doblada y una barra que la tacha.
          - text: Seguir de frente o virar a la derecha
            note: La señal no ofrece un viraje, sino que lo impone.
        explanation: Es Dirección obligada. Debes continuar hacia donde apunta la flecha.
      - variation: 3
        situation: true
        text: Subes una cuesta con dos pistas en tu sentido y ves esta señal. ¿Cómo la obedeces?
        picture: sign-RO-2a
        alt: Círculo de borde rojo con una flecha horizontal que apunta hacia un auto
        answer: Circulando por la pista de la derecha
        wrong:
          - text: Dejando más distancia lateral con otros autos
            note: La flecha no mide una separación, sino que indica hacia qué lado ubicarte.
          - text: Tomando la próxima salida a la derecha
            note: Para obligarte a cambiar de dirección, la flecha iría sola.
        explanation: Es Mantenga su derecha. La flecha «empuja» el auto hacia el lado por el que debe ir.
  - id: c6-senal-paso-obligado
    title: Discos azules con flechas
    rule: Una flecha diagonal sobre azul obliga a pasar por ese lado; dos que se abren permiten ambos lados, y tres en círculo mandan rodear una minirrotonda.
    source: pp. 80, 152
    page: discos-azules
    questions:
      - variation: 1
        situation: true
        text: En medio de la calzada, justo delante de ti, está instalada esta señal. ¿Qué haces?
        picture: sign-RO-6b
        alt: Disco azul con una flecha blanca que apunta en diagonal hacia abajo y a la izquierda
        answer: Paso por la izquierda, que es el lado habilitado
        wrong:
          - text: Viro a la izquierda en la próxima esquina
            note: La flecha señala un lugar de la calzada, no un viraje.
          - text: Paso por la derecha, lejos de lo que marca
            note: La flecha no apunta a un peligro, sino al lado por el que debes pasar.
        explanation: Es Paso obligado izquierda. La flecha apunta al sector de la calzada por el que debes pasar.
      - variation: 2
        situation: true
        text: Te acercas a una isla de tránsito que tiene esta señal en la punta. ¿Qué pasos están habilitados?
        picture: sign-RO-6c
        alt: Disco azul con dos flechas blancas unidas arriba, que bajan en diagonal
        answer: Los dos, sin distinción
        wrong:
          - text: Solo el de la derecha
            note: Si hubiera que pasar por la derecha, el disco tendría una sola flecha.
          - text: Los dos, con el izquierdo como retorno
            note: La señal no reserva ninguno de los lados para una maniobra.
        explanation: Es Paso vértice. La isla separa pistas de un mismo sentido y las dos están habilitadas.
      - variation: 3
        situation: true
        text: Quieres tomar la calle de tu izquierda en un cruce pequeño que tiene esta señal y un círculo pintado al medio. ¿Cómo lo haces?
        picture: sign-RO-6d
        alt: Disco azul con tres flechas blancas curvas que forman un círculo
        answer: Rodeo el círculo, dejándolo a mi izquierda
        wrong:
          - text: Rodeo el círculo, dejándolo a mi derecha
            note: Así girarías en sentido opuesto al de las flechas.
          - text: Paso sobre el círculo, si no viene nadie
            note: La señal obliga a rodear el centro, aunque esté apenas pintado.
        explanation: Es una minirrotonda. Se circula en el sentido de las flechas, contrario al de los punteros del reloj.
  - id: c6-senal-sentido-transito
    title: Señales de sentido del tránsito
    rule: La flecha blanca sobre negro indica el sentido de una calle, y con dos puntas, que es de doble sentido. Dos flechas opuestas en un anillo rojo indican tránsito de frente.
    source: pp. 151-152
    page: sentidos
    questions:
      - variation: 1
        situation: true
        text: Llegas a una esquina y la calle que vas a cruzar tiene esta placa. ¿Qué maniobra queda descartada?
        picture: sign-RO-1a
        alt: Rectángulo negro con una flecha blanca que apunta a la derecha
        answer: Virar a la izquierda
        wrong:
          - text: Seguir de frente
            note: La placa da el sentido de la otra calle, pero no te obliga a tomarla.
          - text: Ninguna
            note: Es una señal reglamentaria, aunque no tenga anillo rojo.
        explanation: Esa calle tiene un solo sentido, hacia tu derecha. Si viraras a la izquierda, irías contra el tránsito.
      - variation: 2
        text: ¿Qué te dice esta placa sobre la calle en la que está instalada?
        picture: sign-RO-1b
        alt: Rectángulo negro con una flecha blanca horizontal de dos puntas
        answer: Que por ella se circula en los dos sentidos a la vez
        wrong:
          - text: Que su sentido cambia según el horario
            note: La placa no habla de horarios, y los dos sentidos rigen al mismo tiempo.
          - text: Que es obligatorio virar hacia ella
            note: Indica cómo se circula por esa calle, sin obligarte a entrar.
        explanation: Es Tránsito en ambos sentidos. Antes de cruzar esa calle, espera vehículos desde los dos lados.
      - variation: 3
        situation: true
        text: Vas por la pista izquierda de una avenida y, pasado un cruce, está esta señal, sin ninguna leyenda. ¿Qué establece?
        picture: sign-RR-3
        alt: Círculo de borde rojo con una flecha hacia abajo a la izquierda y otra hacia arriba a la derecha
        answer: Que desde ahí hay tránsito en ambos sentidos
        wrong:
          - text: Que quienes vienen de frente tienen la preferencia
            note: Preferencia al sentido contrario lleva esas palabras escritas en una placa.
          - text: Que desde ahí se prohíbe el doble sentido
            note: Las flechas no están tachadas, así que muestran cómo se circula.
        explanation: Es Circulación en ambos sentidos. Debes ubicarte a la derecha, porque por la izquierda vendrán vehículos de frente.
