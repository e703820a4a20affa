id: t2-transmision
title: Del motor a las ruedas
pages:
  - key: transmision
    title: Embrague y caja de cambios
    body: |
      La **transmisión** lleva la potencia del motor a las ruedas que empujan el auto, llamadas ruedas de tracción. Pueden ser las delanteras, las traseras o las cuatro.

      ![La potencia pasa del motor al embrague, luego a la caja de cambios y al final a las ruedas de tracción](c2-transmision)

      El **embrague** conecta y desconecta. Con el pedal suelto, la potencia pasa; con el pedal pisado, se interrumpe y el auto rueda libre: el motor ni lo empuja ni lo retiene.

      Por eso, llevar el embrague pisado más de lo necesario, como en toda una curva o una bajada, **te quita control**. Písalo para partir, cambiar de marcha o detenerte, y después saca el pie.

      La **caja de cambios** multiplica la fuerza del motor. Tiene varias marchas, y cada una sirve para un **rango de velocidades**. Usar la que corresponde ahorra combustible.

      Hay cajas manuales y automáticas. Un auto automático también tiene marchas, pero las cambia por ti y **no tiene pedal de embrague**.
  - key: direccion
    title: Lo que sientes en el volante
    body: |
      La **dirección** transmite el giro del volante a las ruedas. Para que no tengas que hacer fuerza, la ayuda un mecanismo llamado **servodirección**.

      Las ruedas deben ir bien alineadas, y hay tres cosas que las **desalinean** antes de tiempo:

      - Sobrecargar el vehículo.
      - Topar la solera u otro obstáculo, algo típico al estacionar.
      - Caer en hoyos.

      Una dirección desalineada produce **vibraciones** y **gasta más los neumáticos**.

      ### Tres avisos

      Tus manos y tus oídos suelen notar el problema primero:

      - El volante se siente **pesado**.
      - Se oye un **chirrido** exagerado al doblar.
      - En un camino plano, el auto **se va hacia un lado**.

      Cualquiera de los tres tiene dos explicaciones posibles: un defecto de la dirección o **poco aire en los neumáticos delanteros**. Empieza por lo fácil y mide la presión. Si está correcta, lleva el auto al taller.
  - key: amortiguadores
    title: Mucho más que comodidad
    body: |
      La **suspensión** y los **amortiguadores** hacen más cómodo el viaje, pero su tarea de seguridad es otra: mantener los **neumáticos en contacto con la calzada**. Una rueda que va rebotando no frena ni dirige bien.

      ### Cómo saber que están gastados

      - Al frenar, el auto hunde mucho la punta y levanta la cola.
      - Se balancea en un buen camino y se inclina demasiado en las curvas.
      - Si cargas tu peso en una esquina delantera y lo sueltas, queda rebotando.
      - Sientes mucho los baches y el viento lateral.
      - Los neumáticos se gastan de forma irregular.
      - De noche, la luz de los focos sube y baja.

      ### Qué arriesgas

      El auto **pierde estabilidad**, sobre todo en curvas, con viento de costado o en mojado. La **distancia de frenado aumenta**, más aún en pavimento irregular o mojado, y el **ABS pierde eficacia**. Además, otras piezas se averían antes y tú te **fatigas** más rápido.

      Hazlos revisar en los plazos del fabricante y cámbialos cuando dejen de ser seguros.
concepts:
  - id: c2-embrague
    title: Uso del embrague
    rule: El embrague pisado interrumpe el paso de potencia del motor a las ruedas. Mantenerlo así más de lo necesario reduce el control del vehículo.
    source: p. 14
    page: transmision
    questions:
      - variation: 1
        text: ¿Qué ocurre en el auto mientras mantienes pisado el pedal de embrague?
        answer: La potencia del motor deja de llegar a las ruedas
        wrong:
          - text: La fuerza del motor llega multiplicada a las ruedas
            note: Multiplicar la fuerza es tarea de la caja de cambios.
          - text: El motor retiene las ruedas de tracción
            note: El motor retiene el auto con el pedal suelto y una marcha puesta.
        explanation: El embrague une el motor con el resto de la transmisión. Al pisarlo los separas, y el auto rueda libre.
      - variation: 2
        situation: true
        text: Matías toma todas las curvas con el embrague pisado, «por si hay que frenar». ¿Qué consigue con eso?
        answer: Tener menos control del auto
        wrong:
          - text: Acortar una eventual frenada
            note: Pisar el embrague no frena, e incluso quita la retención del motor.
          - text: Recalentar el motor del auto
            note: Desconectado de las ruedas, el motor trabaja menos y no se recalienta.
        explanation: Con el embrague pisado, el motor no puede empujar ni retener el auto, justo cuando más importa dominarlo.
      - variation: 3
        situation: true
        text: Acabas de pasar a tercera en una avenida y ves un semáforo en rojo dos cuadras más allá. ¿Qué haces con el embrague?
        answer: Lo suelto hasta que deba cambiar o detenerme
        wrong:
          - text: Lo mantengo pisado a fondo hasta llegar
            note: Recorrerías dos cuadras con el motor desconectado y menos control.
          - text: Lo dejo a medio pisar mientras me acerco
            note: A medio pisar, el motor queda mal conectado a las ruedas y no ganas nada.
        explanation: El embrague se pisa el tiempo justo. El resto del trayecto conviene llevar el motor conectado a las ruedas.
  - id: c2-direccion
    title: Fallas de la dirección
    rule: Un volante pesado, un chirrido al doblar o un auto que se va de lado indican una falla de dirección o poco aire adelante. Golpes y sobrecarga la desalinean.
    source: p. 15
    page: direccion
    questions:
      - variation: 1
        situation: true
        text: Notas el volante pesado y un fuerte chirrido al doblar. Antes de ir al taller, ¿qué conviene descartar?
        answer: Que falte aire en los neumáticos delanteros
        wrong:
          - text: Que sobre aire en los neumáticos delanteros
            note: El exceso de aire quita adherencia, pero no pone pesado el volante.
          - text: Que estén gastadas las pastillas de freno
            note: Las pastillas suenan al frenar y no cambian el peso del volante.
        explanation: Unos neumáticos delanteros con poca presión dan los mismos síntomas que un defecto de la dirección, y se revisan en un minuto.
      - variation: 2
        situation: true
        text: Al estacionar sueles topar la solera con las ruedas delanteras. ¿Qué puedes esperar con el tiempo?
        answer: Vibraciones y más desgaste de los neumáticos
        wrong:
          - text: Un pedal de freno cada vez más elástico
            note: Un pedal elástico se debe a aire en el sistema de frenos.
          - text: Tirones y dificultad para pasar los cambios
            note: Los golpes en las ruedas afectan la alineación, no la caja.
        explanation: Los golpes contra la solera desalinean la dirección, igual que los hoyos y la sobrecarga. Las ruedas desalineadas vibran y se gastan antes.
      - variation: 3
        situation: true
        text: En una recta plana y sin viento, sin que toques el freno, el auto tiende a irse a la derecha. La presión de los neumáticos está bien. ¿Qué sospechas?
        answer: Un defecto en la dirección
        wrong:
          - text: Un mal balanceo de las ruedas
            note: El desbalanceo se nota por vibraciones, no porque el auto se vaya de lado.
          - text: Un desgaste de las pastillas
            note: Las pastillas gastadas se notan al frenar, no con el pedal suelto.
        explanation: Irse de lado en terreno plano indica poco aire adelante o una falla de la dirección. Descartada la presión, queda la dirección.
  - id: c2-amortiguadores-sintomas
    title: Síntomas en la suspensión
    rule: Un auto que rebota, se balancea, hunde mucho la punta al frenar o hace oscilar sus luces tiene los amortiguadores en mal estado.
    source: p. 15
    page: amortiguadores
    questions:
      - variation: 1
        situation: true
        text: Revisas un auto usado. Cargas tu peso sobre una esquina delantera, lo sueltas y rebota varias veces. ¿Qué concluyes?
        answer: Que los amortiguadores están gastados
        wrong:
          - text: Que los amortiguadores están trabajando bien
            note: Un amortiguador sano apaga el rebote enseguida.
          - text: Que los neumáticos tienen demasiado aire
            note: El exceso de aire no deja la carrocería oscilando.
        explanation: El amortiguador existe para frenar el vaivén de la carrocería. Si el auto sigue rebotando, ya no cumple su función.
      - variation: 2
        situation: true
        text: De noche, por un camino en buen estado, la luz de tus focos sube y baja de forma llamativa. ¿Qué haces revisar?
        answer: Los amortiguadores
        wrong:
          - text: El alternador
            note: Una falla de carga puede debilitar la luz, pero no moverla.
          - text: La servodirección
            note: La servodirección alivia el volante y no influye en el vaivén del auto.
        explanation: Los focos se mueven con la carrocería. Si oscilan en un camino parejo, es el auto entero el que va rebotando.
      - variation: 3
        text: ¿Cuál de estos comportamientos al frenar delata amortiguadores en mal estado?
        answer: El auto hunde mucho la punta y levanta la cola
        wrong:
          - text: El pedal baja de a poco mientras lo pisas
            note: Eso apunta a una fuga de líquido de frenos.
          - text: Las ruedas hacen un chirrido metálico
            note: Los ruidos al frenar llevan a revisar discos y pastillas.
        explanation: Al frenar, el peso se va hacia adelante. Unos amortiguadores gastados no contienen ese movimiento y el auto se inclina en exceso.
  - id: c2-amortiguadores-riesgos
    title: Amortiguadores y seguridad
    rule: Los amortiguadores mantienen los neumáticos en contacto con la calzada. Gastados, restan estabilidad, alargan la frenada, aun con ABS, y fatigan.
    source: pp. 15-16
    page: amortiguadores
    questions:
      - variation: 1
        text: Además de dar comodidad, ¿qué función cumplen la suspensión y los amortiguadores?
        answer: Mantener los neumáticos en contacto con la calzada
        wrong:
          - text: Absorber la fuerza del impacto en un choque
            note: Absorben las irregularidades del camino, no los choques.
          - text: Impedir que las ruedas se bloqueen al frenar
            note: De eso se encarga el ABS.
        explanation: Solo una rueda bien apoyada puede frenar y dirigir. Por eso de ellos depende la estabilidad del auto.
      - variation: 2
        situation: true
        text: Tu auto tiene ABS, pero los amortiguadores están gastados. Frenas fuerte en una calle de adoquines. ¿Qué puedes esperar?
        answer: Una frenada más larga, con un ABS menos eficaz
        wrong:
          - text: Una frenada normal, con el ABS igual de eficaz
            note: El ABS no puede frenar una rueda que va rebotando.
          - text: Una frenada igual de larga, aunque más incómoda
            note: No es solo comodidad, porque con menos contacto hacen falta más metros.
        explanation: En pavimento irregular, las ruedas mal amortiguadas pierden contacto con el suelo. La frenada se alarga y el ABS rinde menos.
      - variation: 3
        situation: true
        text: Tu tío viajará de Santiago a Temuco, por buen pavimento, con los amortiguadores malos. Además de perder estabilidad, ¿qué puede esperar?
        answer: Que la fatiga le llegue más temprano
        wrong:
          - text: Que el volante se le ponga pesado
            note: Eso apunta a la dirección o a poco aire en los neumáticos delanteros.
          - text: Que el freno se sienta elástico
            note: La frenada se alarga, pero un pedal elástico se debe a aire en el circuito.
        explanation: Con amortiguadores gastados el auto se balancea incluso en una buena carretera. Eso le resta estabilidad y adelanta la fatiga de quien conduce.
