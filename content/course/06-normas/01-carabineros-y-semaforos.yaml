id: t6-carabineros-y-semaforos
title: Carabineros y semáforos
pages:
  - key: carabineros
    title: Cuando dirige Carabineros
    body: |
      En la calle recibes órdenes por cuatro caminos: las señales de Carabineros, los semáforos, la señalización (letreros y marcas en el pavimento) y las reglas generales. De que se cumplan se encargan Carabineros, los inspectores fiscales y los inspectores municipales.

      Si hay un taco, un siniestro o un semáforo malo, es probable que un carabinero tome el control del cruce. Desde ese momento, **su indicación manda sobre cualquier otra**, aunque el semáforo funcione bien o haya un PARE.

      Lo que tienes que leer es la posición de su cuerpo:

      ![Un carabinero de frente, otro con el brazo en alto y otro de costado, con el significado de cada postura](c6-carabinero-senales)

      - **De frente o de espalda:** detente. Imagina que su pecho y su espalda son una barrera.
      - **De costado:** puedes avanzar, sin esperar otro gesto.
      - **Con un brazo en alto:** atención, viene un cambio. Si tenías vía libre, debes detenerte. Si estabas esperando, prepárate, pero parte recién cuando lo veas de costado.

      > Una misma postura da dos órdenes a la vez: detiene los dos sentidos de una calle y abre los dos de la otra.
  - key: verde-y-amarilla
    title: Luz verde y luz amarilla
    body: |
      La **luz verde** te deja seguir derecho o virar, salvo que una señal prohíba ese viraje. Pero es un permiso con dos condiciones.

      La primera es tener dónde llegar. Avanza únicamente si, pasado el cruce, hay **al menos 10 metros libres en tu pista**. Si no los hay, espera antes del cruce aunque pierdas la verde: de lo contrario puedes quedar atravesado cuando parta la otra calle.

      ![Un auto espera con luz verde; al otro lado del cruce se marcan 10 metros libres](c6-diez-metros)

      La segunda rige al virar: peatones y ciclistas que cruzan con su propia verde pasan antes que tú. Junto a una ciclovía, el semáforo puede tener un cabezal especial para ciclistas.

      ### La amarilla

      La **luz amarilla** anuncia que viene la roja, y la orden es **detenerte antes de entrar al cruce**. No importa si crees que alcanzas a pasar. Hay dos excepciones, y en ambas sigues con precaución:

      - Se enciende cuando estás tan cerca que ya no puedes frenar de forma segura.
      - Se enciende cuando ya estás dentro del cruce.

      > La pregunta correcta ante una amarilla es «¿puedo detenerme con seguridad?».
  - key: roja-y-flechas
    title: Luz roja y flechas verdes
    body: |
      Con **luz roja** fija te detienes antes de la línea de detención, la raya blanca que antecede al paso de peatones, y no te mueves hasta que aparezca la verde. Da lo mismo la hora o que no venga nadie, y tampoco puedes virar a la derecha si ninguna señal lo autoriza. Pasarse una roja es una infracción **gravísima**. La roja intermitente es distinta: equivale a un CEDA EL PASO.

      Algunos semáforos agregan una **flecha verde**, que abre el paso en una sola dirección.

      ![Un semáforo con la luz roja y una flecha verde hacia la derecha encendidas](c6-roja-flecha)

      | Lo que ves | Lo que puedes hacer |
      | --- | --- |
      | Roja con flecha verde | Entrar con cuidado, solo hacia donde apunta la flecha |
      | Flecha en lugar de la verde redonda | Avanzar con precaución, solo hacia donde apunta |

      La flecha no despeja el camino por ti. Cuando acompaña a la roja, debes respetar a quienes estén cruzando a pie y a los vehículos que circulan reglamentariamente. Y si vas en otra dirección, para ti el semáforo sigue en rojo.

      También encontrarás **semáforos peatonales**, puestos en puntos precisos para que la gente cruce segura. Algunos los activa la propia persona, así que pueden cambiar cuando no lo esperas.
  - key: intermitentes
    title: Luces intermitentes
    body: |
      Una luz que parpadea no significa lo mismo que una luz fija. El semáforo deja de repartir turnos y la decisión de cruzar pasa a ser tuya.

      ![Dos semáforos: la roja intermitente equivale a ceda el paso y la amarilla intermitente advierte peligro](c6-intermitentes)

      La **roja intermitente** equivale a un **CEDA EL PASO**. Puedes seguir una vez que compruebes que por la otra vía no se acerca ningún vehículo que haga riesgoso el cruce. Si viene alguien, esperas. Mucha gente la confunde con un PARE, pero con la vía despejada no exige una detención completa.

      La **amarilla intermitente** advierte un **peligro**. Acércate a velocidad reducida y cruza con precaución. No anuncia que venga la roja ni te obliga a detenerte.

      ### En la línea del tren

      Los cruces ferroviarios tienen sus propias luces, y no se leen igual. Una roja, o dos rojas que se alternan, avisan que **se acerca un tren**. La luz blanca indica que no viene ninguno, pero el sistema puede fallar: comprueba siempre por tu cuenta que la vía esté despejada.
concepts:
  - id: c6-carabinero-prevalece
    title: Indicaciones que se contradicen
    rule: La indicación de un carabinero manda sobre los semáforos, las señales y las reglas generales.
    source: p. 77
    page: carabineros
    questions:
      - variation: 1
        situation: true
        text: Llegas a un cruce y esto es lo que ves desde tu auto. ¿Qué corresponde hacer?
        picture: c6-carabinero-costado-roja
        alt: Un carabinero de costado en la calzada y, a su lado, un semáforo con la luz roja encendida
        answer: Avanzar con la luz en rojo
        wrong:
          - text: Esperar hasta que se encienda la verde
            note: Mientras un carabinero dirige, el semáforo deja de decidir quién pasa.
          - text: Esperar a que él levante un brazo
            note: El brazo en alto anuncia un cambio; el permiso para pasar es verlo de costado.
        explanation: Un carabinero de costado te da el paso, y su indicación vale más que la del semáforo.
      - variation: 2
        situation: true
        text: A la salida del estadio, una carabinera le da el paso a Matías en una esquina con señal PARE. Él cruza sin detenerse. ¿Actuó bien?
        answer: Sí, porque la orden de ella está por sobre el letrero
        wrong:
          - text: No, debía detenerse un instante y después obedecerle
            note: Las dos órdenes no se suman; la de Carabineros reemplaza a la del letrero.
          - text: No, ella manda sobre un semáforo y no sobre letreros
            note: Su indicación prevalece sobre todas las demás, incluidos los letreros.
        explanation: Carabineros dirige según lo que ocurre en ese momento, algo que un letrero no puede hacer. Por eso su orden prevalece.
      - variation: 3
        text: ¿Cuándo manda la indicación de un carabinero por sobre la de un semáforo?
        answer: Siempre que esté dirigiendo el tránsito
        wrong:
          - text: Si el semáforo está apagado o intermitente
            note: También manda si el semáforo funciona con normalidad.
          - text: Cuando su orden es la de detenerse
            note: Prevalece igual cuando te hace avanzar con luz roja.
        explanation: No hace falta que el semáforo falle. En un taco o tras un siniestro, Carabineros puede ordenar algo distinto de lo que muestran las luces.
  - id: c6-carabinero-postura
    title: La postura del carabinero
    rule: Un carabinero visto de frente o de espalda ordena detenerse; visto de costado, autoriza a avanzar.
    source: p. 77
    page: carabineros
    questions:
      - variation: 1
        situation: true
        text: El semáforo está apagado y ves así al carabinero que dirige el cruce. ¿Qué te indica?
        picture: c6-carabinero-espalda
        alt: Un carabinero visto de espalda, con los brazos abajo
        answer: Que debes detenerte antes del cruce
        wrong:
          - text: Que tu sentido tiene el paso libre
            note: La espalda detiene igual que el pecho; el paso es de quienes lo ven de costado.
          - text: Que cruces despacio y cedas a tu derecha
            note: La regla de la derecha no rige mientras Carabineros dirige el cruce.
        explanation: Aunque no te esté mirando, su espalda es una orden de detención. En ese momento circula la calle que lo ve de costado.
      - variation: 2
        situation: true
        text: El carabinero está de cara al auto A, con los brazos abajo. ¿Quién puede avanzar?
        picture: c6-carabinero-cruce
        alt: Un cruce visto desde arriba con un carabinero al centro. A llega desde la izquierda, B desde abajo y C desde la derecha
        answer: Solo el auto B
        wrong:
          - text: Solo el auto C
            note: C lo ve de espalda, y eso ordena detenerse.
          - text: Los autos A y C
            note: Lo ven de frente y de espalda, las dos posturas que detienen.
          - text: Los autos B y C
            note: B sí puede, pero la espalda del carabinero detiene a C.
        explanation: B es el único que lo ve de costado. Con una misma postura, el carabinero cierra los dos sentidos de la calle de A y C.
      - variation: 3
        situation: true
        text: Esperas frente a una carabinera que te mira. Ella gira y queda de perfil hacia ti, sin hacer ningún gesto. ¿Qué significa?
        answer: Que es tu turno de avanzar
        wrong:
          - text: Que te prepares sin partir aún
            note: Ese aviso se da con un brazo en alto.
          - text: Que sigas esperando una seña de su mano
            note: No hace falta otra seña; la postura es la orden.
        explanation: El cuerpo funciona como una barrera. De frente te cerraba el paso y, al quedar de costado, lo abre.
  - id: c6-carabinero-brazo
    title: El brazo en alto
    rule: El brazo en alto advierte un cambio. Quien tenía vía libre se detiene, y quien esperaba se prepara y parte al ver al carabinero de costado.
    source: p. 77
    page: carabineros
    questions:
      - variation: 1
        situation: true
        text: Tu fila venía avanzando y, antes de que llegues al cruce, el carabinero hace esta señal. ¿Qué haces?
        picture: c6-carabinero-brazo
        alt: Un carabinero con un brazo levantado
        answer: Me detengo, porque se acabó el turno de mi calle
        wrong:
          - text: Sigo más lento, porque pide bajar la velocidad
            note: No regula la velocidad; avisa que el paso cambia de calle.
          - text: Me orillo a la derecha, porque es un control
            note: Al dirigir un cruce, ese gesto es una advertencia para todos y no un control.
        explanation: El brazo en alto sirve para vaciar el cruce antes de dar el paso a la otra calle. Quienes tenían vía libre deben parar.
      - variation: 2
        situation: true
        text: Llevas un rato en la primera fila de un cruce. El carabinero, que te daba la espalda, levanta un brazo. ¿Cuándo partes?
        answer: Cuando se ponga de costado
        wrong:
          - text: Apenas el cruce quede vacío
            note: Que no haya autos no basta; todavía no te ha dado el paso.
          - text: Cuando se ponga de frente
            note: De frente sigue ordenando detención, igual que de espalda.
        explanation: Para quien espera, el brazo en alto quiere decir «prepárate». El permiso llega con la postura siguiente.
      - variation: 3
        text: Una carabinera que dirige un cruce levanta un brazo. ¿A quiénes va dirigida esa señal?
        answer: A todos, porque anuncia un cambio de turno
        wrong:
          - text: A los peatones, porque les toca cruzar
            note: No es un turno peatonal, sino una advertencia para quienes conducen.
          - text: A quienes la ven de frente, porque deben parar
            note: Ellos ya estaban detenidos; quienes deben parar son los que venían pasando.
        explanation: Es una advertencia con dos lecturas. Quienes circulaban se detienen y quienes esperaban se alistan para partir.
  - id: c6-verde-espacio
    title: Luz verde con taco
    rule: Aun con luz verde, no avances si pasado el cruce no hay al menos 10 metros libres en tu pista.
    source: p. 78
    page: verde-y-amarilla
    questions:
      - variation: 1
        text: Para avanzar con luz verde, ¿cuánto espacio libre debe haber como mínimo en tu pista al otro lado del cruce?
        answer: 10 metros
        wrong:
          - text: 5 metros
            note: Es poco más que el largo de un auto; se exige el doble.
          - text: 20 metros
            note: Con la mitad de ese espacio ya puedes avanzar.
        explanation: Con 10 metros despejados puedes salir del cruce por completo, sin quedar tapando la otra calle cuando cambie la luz.
      - variation: 2
        situation: true
        text: Quieres seguir derecho y la fila del otro lado no se mueve. ¿Qué haces?
        picture: c6-verde-sin-espacio
        alt: Tu auto enfrenta luz verde. Pasado el cruce quedan 6 metros libres hasta el último auto de una fila
        answer: Espero donde estoy hasta que la fila avance
        wrong:
          - text: Cruzo despacio y ocupo el espacio que queda
            note: No basta con que tu auto quepa; deben quedar al menos 10 metros libres.
          - text: Entro hasta la mitad del cruce y espero ahí
            note: Si cambia la luz, quedas bloqueando a la otra calle.
        explanation: La verde permite pasar cuando hay 10 metros despejados después del cruce, y aquí hay 6.
      - variation: 3
        situation: true
        text: Con luz verde, Paula cruza una avenida. En su pista hay unos 15 metros libres pasado el cruce, pero la pista vecina está llena. ¿Hizo bien?
        answer: Sí, porque cuenta el espacio de su propia pista
        wrong:
          - text: No, porque ambas pistas debían estar despejadas
            note: El espacio se mide en la pista por la que circulas.
          - text: Sí, porque con verde se avanza haya o no espacio
            note: Con menos de 10 metros libres habría tenido que esperar.
        explanation: Se exigen 10 metros libres en la pista propia. Con 15, Paula sale del cruce sin estorbar a nadie.
  - id: c6-luz-amarilla
    title: Luz amarilla fija
    rule: Con luz amarilla debes detenerte antes del cruce. Sigue con precaución solo si ya entraste o no puedes frenar con seguridad.
    source: p. 78
    page: verde-y-amarilla
    questions:
      - variation: 1
        situation: true
        text: Vas a 50 km/h y la luz cambia a amarilla cuando te faltan unos 5 metros para el cruce. ¿Qué corresponde?
        answer: Seguir con cuidado hasta salir del cruce
        wrong:
          - text: Frenar con fuerza antes de entrar al cruce
            note: En 5 metros no alcanzas a parar, y quedarías dentro del cruce.
          - text: Frenar suave, aunque quede pasado de la línea
            note: Terminarías detenido en el cruce justo cuando parte la otra calle.
        explanation: La amarilla ordena detenerse, salvo que te sorprenda tan cerca que frenar ya no sea seguro. Este es ese caso.
      - variation: 2
        text: Se enciende la luz amarilla mientras te acercas a un cruce. ¿De qué depende que puedas seguir?
        answer: De que ya no sea posible detenerme con seguridad
        wrong:
          - text: De que alcance a pasar antes de la roja
            note: Aunque alcances, debes parar si puedes hacerlo con seguridad.
          - text: De que no haya peatones ni autos esperando
            note: Un cruce vacío no cambia la orden de detenerse.
        explanation: La amarilla no es un tiempo extra de verde. Ordena parar, y excusa únicamente a quien ya no puede hacerlo sin riesgo.
      - variation: 3
        situation: true
        text: Entraste a un cruce ancho con luz verde y, cuando vas por la mitad, se enciende la amarilla. ¿Cuál es tu situación?
        answer: Puedo terminar de cruzar, sin cometer infracción
        wrong:
          - text: Debo terminar de cruzar, aunque cometo una infracción
            note: No hay falta; la norma prevé que la amarilla te sorprenda adentro.
          - text: Debo detenerme si aún puedo hacerlo con seguridad
            note: Eso vale antes de entrar; adentro, parar bloquea el cruce.
        explanation: La amarilla existe para que el cruce quede vacío antes de la roja. Quien ya está dentro sigue con precaución.
  - id: c6-luz-roja
    title: Luz roja fija
    rule: Con luz roja fija, detente antes de la línea de detención y no avances hasta la verde, tampoco para virar si nada lo autoriza. No respetarla es una infracción gravísima.
    source: pp. 78, 83, 152
    page: roja-y-flechas
    questions:
      - variation: 1
        situation: true
        text: Quieres virar a la derecha y enfrentas esta luz, que no parpadea. En la esquina no hay ningún letrero. ¿Cuándo puedes hacerlo?
        picture: c6-roja-fija
        alt: Un semáforo con la luz roja encendida y las otras dos apagadas
        answer: Cuando el semáforo cambie a luz verde
        wrong:
          - text: Cuando me haya detenido y no venga nadie
            note: Así es en otros países; en Chile, virar con roja exige una señal o una flecha que lo autorice.
          - text: Cuando terminen de cruzar los peatones
            note: Aunque el paso quede libre, la roja sigue ordenando detención.
        explanation: La luz roja detiene también a quien va a virar. Sin una flecha verde ni un letrero que permita ese viraje, se espera la verde.
      - variation: 2
        text: Ante una luz roja fija, ¿qué marca el punto hasta donde puede llegar el primer auto de la fila?
        answer: La raya blanca que antecede al paso de peatones
        wrong:
          - text: El poste en el que está instalado el semáforo
            note: El poste puede estar más adelante, incluso al otro lado del cruce.
          - text: El borde de la calzada que se va a cruzar
            note: Para llegar hasta ahí, el auto taparía el paso de peatones.
        explanation: Esa raya es la línea de detención. Todo el auto queda antes de ella, para dejar libres el paso de peatones y el cruce.
      - variation: 3
        situation: true
        text: Bruno se detiene ante una luz roja, comprueba que no viene nadie y cruza la calle sin esperar la verde. ¿En qué caso cometió una infracción?
        answer: Si la luz era fija, a cualquier hora del día
        wrong:
          - text: Si la luz era fija, salvo de madrugada
            note: La roja fija significa lo mismo a toda hora.
          - text: Siempre, fuera fija o intermitente
            note: La roja intermitente equivale a un CEDA EL PASO y permite cruzar si no viene nadie.
        explanation: La roja fija da dos órdenes, detenerse y no avanzar hasta la verde. Ni la hora ni la calle vacía levantan la segunda.
  - id: c6-flecha-verde
    title: Flecha verde del semáforo
    rule: Una flecha verde, sola o junto a la roja, permite avanzar con cuidado únicamente hacia donde apunta, respetando a peatones y otros vehículos.
    source: p. 79
    page: roja-y-flechas
    questions:
      - variation: 1
        situation: true
        text: Enfrentas este semáforo. ¿Qué te permite hacer?
        picture: c6-roja-flecha
        alt: Un semáforo con la luz roja y una flecha verde hacia la derecha encendidas a la vez
        answer: Virar a la derecha ahora, entrando con cuidado
        wrong:
          - text: Virar a la derecha cuando se apague la luz roja
            note: La flecha ya te autoriza, aunque la roja siga encendida.
          - text: Virar a la derecha o seguir, cediendo el paso
            note: Para seguir derecho rige la luz roja.
        explanation: La flecha es una excepción a la roja, válida para una sola dirección. Para las demás, el semáforo sigue cerrado.
      - variation: 2
        situation: true
        text: Llegas a un cruce donde ningún letrero prohíbe virar, y el semáforo muestra esto. ¿Hacia dónde puedes avanzar?
        picture: c6-flecha-verde
        alt: Un semáforo cuya única luz encendida es una flecha verde que apunta hacia arriba
        answer: Solo de frente, mientras siga así
        wrong:
          - text: De frente o a la derecha, cediendo a los peatones
            note: Ceder el paso no habilita una dirección que la flecha no muestra.
          - text: Hacia cualquier lado, con precaución
            note: Eso vale con la verde redonda; la flecha limita la dirección.
        explanation: Cuando una flecha ocupa el lugar de la verde redonda, el permiso vale para esa dirección y ninguna otra.
      - variation: 3
        situation: true
        text: Con luz roja y flecha verde a la derecha, Andrés deja pasar a un peatón y a un auto que circula con verde. Luego vira, con las dos luces aún encendidas. ¿Hizo bien?
        answer: Sí, tenía que respetar el paso de ambos
        wrong:
          - text: Sí, aunque ante el auto la preferencia era suya
            note: También debe respetar a los vehículos que circulan reglamentariamente.
          - text: No, tenía que esperar a que se apagara la roja
            note: La flecha lo autoriza a virar aunque la roja siga encendida.
        explanation: La flecha junto a la roja es un permiso para entrar con cuidado. No quita el paso a quienes ya lo tienen.
  - id: c6-semaforo-intermitente
    title: Semáforo intermitente
    rule: La roja intermitente equivale a un CEDA EL PASO. La amarilla intermitente advierte peligro y pide cruzar a velocidad reducida.
    source: p. 78
    page: intermitentes
    questions:
      - variation: 1
        text: En un cruce de calles, esta luz se enciende y se apaga una y otra vez. ¿A qué equivale?
        picture: c6-roja-intermitente
        alt: Un semáforo con la luz roja parpadeando
        answer: A una señal CEDA EL PASO
        wrong:
          - text: A una señal PARE
            note: Así es en otros países; en Chile no exige detenerse si la vía está despejada.
          - text: A una advertencia de peligro
            note: Eso indica la amarilla intermitente; con la roja, además, pasan primero los de la otra vía.
        explanation: Con roja intermitente puedes continuar después de comprobar que por la otra vía no se acerca nadie que haga riesgoso el cruce.
      - variation: 2
        situation: true
        text: De madrugada, en Talca, te acercas a un semáforo en el que parpadea esta luz. ¿Qué debes hacer?
        picture: c6-amarilla-intermitente
        alt: Un semáforo con la luz amarilla parpadeando
        answer: Bajar la velocidad y cruzar con atención
        wrong:
          - text: Detenerme y esperar la luz roja
            note: La que anuncia la roja es la amarilla fija; la intermitente advierte un peligro.
          - text: Detenerme por completo, mirar y luego cruzar
            note: Esta luz no obliga a detenerse, sino a acercarse despacio.
        explanation: La amarilla intermitente no reparte turnos. Avisa que el cruce es peligroso, para que llegues lento y puedas reaccionar.
      - variation: 3
        situation: true
        text: Ante una roja intermitente, Camila reduce la velocidad, comprueba que no viene nadie y cruza la calle sin llegar a detenerse. ¿Cómo actuó?
        answer: Bien, porque no había a quién dejar pasar
        wrong:
          - text: Mal, porque debía detenerse antes de cruzar
            note: La detención obligatoria es propia del PARE y de la roja fija.
          - text: Mal, porque debía esperar a que diera la verde
            note: Un semáforo intermitente no está dando turnos que haya que esperar.
        explanation: La roja intermitente pide ceder el paso. Si verificas que no hay a quién cederlo, puedes seguir.
