id: t2-tablero
title: Tablero, aceite y batería
pages:
  - key: instrumentos
    title: Lo que marcan las agujas
    body: |
      No necesitas ser mecánico para conducir bien, pero sí entender lo que el auto te dice. Casi todo te lo dice por el **panel de instrumentos**, o tablero.

      ![Tablero con el tacómetro, el velocímetro, el odómetro y los indicadores de combustible y de temperatura](c2-tablero)

      Hay tres instrumentos de nombre parecido que conviene no confundir:

      - El **tacómetro** muestra qué tan rápido gira el motor, en revoluciones por minuto. Sus números se multiplican por mil: la aguja en el 2 son 2.000 revoluciones.
      - El **velocímetro** muestra qué tan rápido avanza el auto en este instante, en km/h.
      - El **odómetro** cuenta los kilómetros recorridos: el total del vehículo o el parcial de un viaje.

      Motor y ruedas no son lo mismo. Si aceleras con el auto detenido en neutro, sube el tacómetro y el velocímetro sigue en cero.

      Los dos indicadores pequeños usan iniciales en inglés. En el de **combustible**, E es vacío y F es lleno. En el de **temperatura**, C es frío y H es caliente.

      Buena parte del tablero vigila el **motor**, porque de él dependen los demás sistemas. Suele ir adelante y puede funcionar con gasolina, diésel, gas o electricidad.
  - key: testigos
    title: El color de los testigos
    body: |
      Las luces pequeñas del tablero se llaman **testigos**. Son muchas y sus dibujos cambian un poco de un modelo a otro, pero no hace falta reconocerlas todas para reaccionar bien: el dibujo te dice *dónde* pasa algo, y el color, *qué tan urgente* es.

      ![Tres testigos: el del aceite en rojo, el del ABS en amarillo y el de las luces bajas en verde](c2-colores-testigos)

      - **Rojo:** hay una avería grave o algo que exige tu atención de inmediato. No lo dejes para cuando llegues.
      - **Amarillo o ámbar:** puede haber un problema y hay que revisarlo. No tiene la urgencia del rojo, pero tampoco se ignora.
      - **Verde:** algo está funcionando, como las luces bajas o un intermitente. Es una confirmación de que está encendido, no el resultado de una revisión.

      Acostúmbrate a dar un vistazo al tablero cada cierto rato, igual que a los espejos. Un testigo visto a tiempo puede ser la diferencia entre una visita al taller y una pana en plena carretera.

      > Si aparece un símbolo que no conoces, guíate primero por su color. Hay pocas excepciones, como el azul de las luces altas.
  - key: aceite
    title: El aceite no espera
    body: |
      Dentro del motor hay piezas de metal que se mueven miles de veces por minuto, casi tocándose. El **sistema de lubricación** les envía aceite a presión para que rocen menos y no se gasten.

      Cuando esa lubricación falla, por ejemplo porque queda poco aceite, se enciende el testigo rojo de la **presión de aceite**. Parece una aceitera con una gota.

      ![Testigo rojo con forma de aceitera que gotea](c2-testigo-aceite)

      No es un recordatorio del próximo cambio de aceite. Significa que el motor se está dañando en ese momento, aunque suene normal y aunque vayas despacio. Por eso:

      1. Oríllate y **apaga el motor de inmediato**.
      2. **No lo vuelvas a encender** hasta que la falla esté reparada. Dejarlo enfriar no arregla nada.

      Para no llegar a eso, mide el nivel con frecuencia y rellena si está bajo. Cambia el **aceite y su filtro** en los plazos que indica el fabricante del vehículo. Al comprar, prefiere marcas reconocidas y fíjate en que el envase venga sellado.
  - key: bateria
    title: Alternador y batería
    body: |
      La electricidad del auto nace en el **alternador**, que el motor hace girar con una correa. La **batería** no la produce: la guarda, para que puedas arrancar.

      Si la correa queda floja, el alternador genera menos y la batería se va descargando. Lo sabrás por este testigo. Si se enciende o parpadea mientras conduces, hay un problema de carga.

      ![Testigo rojo con forma de batería](c2-testigo-bateria)

      Con poca carga cuesta arrancar, sobre todo en las **mañanas frías**. Y si das contacto y el motor no parte, lo más probable es que la batería esté **descargada o desconectada**.

      ### Qué revisar

      - Que la correa del alternador esté tensa.
      - Que los cables de la batería estén firmes.
      - El nivel de líquido de la batería. Si falta, se completa con **agua destilada**.

      > El ácido de la batería es corrosivo. Cuida tu piel y tu ropa al manipularla.
  - key: fusibles
    title: Fusibles y ampolletas
    body: |
      Cuando un aparato eléctrico del auto deja de funcionar, la causa suele ser pequeña y barata.

      Casi todos los accesorios tienen un **fusible**, una pieza hecha para fundirse y cortar la corriente antes de que se dañe el sistema eléctrico o empiece un **incendio**. Por eso, si la bocina, la radio o un alzavidrios no responde y el resto anda bien, lo primero es buscar un fusible fundido. Si la culpa fuera de la batería o del alternador, fallarían muchas cosas a la vez.

      Con las luces hay otra pista. Si la flecha del intermitente parpadea en el tablero **más rápido** que de costumbre, probablemente se quemó una **ampolleta**. Tú crees que estás señalizando, pero afuera puede que nadie lo vea.

      | Lo que notas | Primera sospecha |
      | --- | --- |
      | Un accesorio no funciona | Fusible fundido |
      | El intermitente va acelerado | Ampolleta quemada |
      | El motor no parte | Batería descargada o desconectada |
concepts:
  - id: c2-instrumentos
    title: Instrumentos del tablero
    rule: El tacómetro marca las revoluciones del motor; el velocímetro, la rapidez del momento, y el odómetro, la distancia recorrida.
    source: p. 11
    page: instrumentos
    questions:
      - variation: 1
        situation: true
        text: Vas manejando y uno de los instrumentos del tablero marca así. ¿Qué te informa?
        picture: c2-tacometro
        alt: Una esfera numerada del 0 al 8, con la leyenda «x1000» y la aguja en el 3
        answer: Que el motor gira a 3.000 revoluciones por minuto
        wrong:
          - text: Que las ruedas dan 3.000 vueltas por minuto
            note: El tacómetro mide el giro del motor, que no es el mismo de las ruedas.
          - text: Que llevas 3.000 metros recorridos en este viaje
            note: La distancia de un viaje la cuenta el odómetro parcial.
        explanation: Es el tacómetro. Su cifra, multiplicada por mil, dice cuántas vueltas da el motor en un minuto.
      - variation: 2
        situation: true
        text: Vas a comprar un auto usado y quieres saber cuántos kilómetros ha recorrido. ¿Qué instrumento miras?
        answer: El odómetro
        wrong:
          - text: El tacómetro
            note: El tacómetro marca las revoluciones del motor.
          - text: El velocímetro
            note: El velocímetro marca la rapidez del momento y no acumula nada.
        explanation: El odómetro suma la distancia, tanto la total del vehículo como la parcial de un viaje.
      - variation: 3
        situation: true
        text: Con el auto detenido, en neutro y con el motor andando, pisas un poco el acelerador. ¿Qué lectura sube?
        answer: Solo la del tacómetro
        wrong:
          - text: Solo la del odómetro
            note: El odómetro cuenta distancia, y el auto no se ha movido.
          - text: La del tacómetro y la del velocímetro
            note: El velocímetro sigue en cero mientras el auto no avance.
        explanation: En neutro el motor gira más rápido sin mover las ruedas, y el tacómetro es el instrumento que mide ese giro.
  - id: c2-color-testigos
    title: Colores de los testigos
    rule: Un testigo rojo exige atención inmediata, uno amarillo advierte un posible problema por revisar y uno verde indica que algo está funcionando.
    source: p. 11
    page: testigos
    questions:
      - variation: 1
        situation: true
        text: En un auto arrendado se enciende un testigo ámbar cuyo dibujo no conoces. Por regla general, ¿qué indica ese color?
        answer: Que hay un posible problema y debes revisarlo
        wrong:
          - text: Que hay una avería grave y debes detenerte de inmediato
            note: Esa urgencia se indica con el color rojo.
          - text: Que un sistema acaba de entrar en funcionamiento
            note: La puesta en funcionamiento se indica, por regla general, en verde.
        explanation: El amarillo o ámbar es el nivel intermedio. Pide una revisión, sin la urgencia de un testigo rojo.
      - variation: 2
        text: ¿Qué comunica un testigo verde encendido en el tablero?
        answer: Que un sistema está activado
        wrong:
          - text: Que un sistema fue revisado y no tiene fallas
            note: El verde no es un diagnóstico, pues solo confirma que algo está encendido.
          - text: Que el nivel de un líquido es el correcto
            note: Un nivel correcto no enciende ningún testigo.
        explanation: Los testigos verdes confirman que pusiste algo en funcionamiento, como las luces bajas o un intermitente.
      - variation: 3
        situation: true
        text: Camino a Rancagua ves estos tres testigos encendidos. ¿Cuál o cuáles exigen atención inmediata?
        picture: c2-tres-testigos
        alt: Tres testigos encendidos; el A es amarillo, el B es verde y el C es rojo
        answer: El testigo C
        wrong:
          - text: Los testigos A y C
            note: El A es amarillo, así que pide una revisión, sin la urgencia del rojo.
          - text: El testigo A
            note: El amarillo avisa de un posible problema, pero el urgente es el rojo.
        explanation: El rojo se reserva para lo que no puede esperar. El amarillo se revisa pronto y el verde solo confirma que algo está encendido.
  - id: c2-presion-aceite
    title: Lubricación del motor
    rule: Si se enciende el testigo de presión de aceite, el motor no se está lubricando. Apágalo de inmediato y no lo enciendas hasta repararlo.
    source: p. 12
    page: aceite
    questions:
      - variation: 1
        text: ¿De qué avisa este testigo?
        picture: c2-testigo-aceite
        alt: Testigo rojo con forma de jarra de pico largo, del que cae una gota
        answer: De una falla en la lubricación del motor
        wrong:
          - text: De una fuga del líquido refrigerante
            note: La falta de refrigerante se nota en el indicador de temperatura.
          - text: De que se cumplió el plazo del cambio de aceite
            note: No es un recordatorio de mantención, sino el aviso de una falla en curso.
        explanation: La aceitera roja es el testigo de presión de aceite. Se enciende cuando el aceite no está llegando bien a las piezas del motor.
      - variation: 2
        situation: true
        text: A 5 km de un servicentro se enciende el testigo de presión de aceite. El motor suena normal. ¿Qué haces?
        answer: Me orillo, apago el motor y no lo enciendo hasta repararlo
        wrong:
          - text: Sigo despacio hasta el servicentro y ahí agrego aceite
            note: Aun despacio, unos kilómetros sin lubricación pueden arruinar el motor.
          - text: Me orillo, dejo enfriar el motor y sigo con precaución
            note: Enfriarlo no devuelve la presión de aceite.
        explanation: Sin lubricación, las piezas rozan entre sí y se dañan gravemente, aunque todavía no se oiga nada raro.
      - variation: 3
        situation: true
        text: A Rodrigo se le enciende la luz del aceite. Para en la berma y deja el motor andando unos minutos, sin acelerar, mientras pide una grúa. ¿Actuó bien?
        answer: No, debía apagarlo apenas se detuvo
        wrong:
          - text: Sí, así el motor se enfría de a poco
            note: El problema no es el calor; mientras el motor ande, sus piezas rozan sin lubricación.
          - text: No, debía acelerarlo un poco
            note: Acelerar no repara la falla y hace que las piezas rocen todavía más.
        explanation: No basta con detener el auto. Lo que hay que detener es el motor, porque se daña con cada vuelta que da sin aceite.
  - id: c2-carga-bateria
    title: Carga de la batería
    rule: El alternador, movido por una correa, produce la electricidad que guarda la batería. Si la carga falla, se enciende el testigo y cuesta arrancar.
    source: p. 12
    page: bateria
    questions:
      - variation: 1
        situation: true
        text: Mientras conduces, este testigo empieza a parpadear. ¿Cuál es una causa probable?
        picture: c2-testigo-bateria
        alt: Testigo rojo rectangular, con un signo menos y un signo más
        answer: La correa del alternador está floja
        wrong:
          - text: Se fundió el fusible de un accesorio
            note: Ese fusible deja sin corriente al accesorio, pero no afecta la carga.
          - text: Se quemó una ampolleta de viraje
            note: Eso acelera el destello de la flecha del intermitente, que es otro testigo.
        explanation: Con la correa poco tensa, el alternador genera menos electricidad y la batería pierde carga. De eso avisa este testigo.
      - variation: 2
        text: ¿Cómo se reparten el trabajo la batería y el alternador?
        answer: El alternador produce la electricidad y la batería la almacena
        wrong:
          - text: La batería produce la electricidad y el alternador la distribuye
            note: La batería solo guarda lo que el alternador genera.
          - text: El alternador hace partir el motor y la batería lo mantiene andando
            note: El alternador necesita que el motor ya esté girando para generar.
        explanation: El motor mueve el alternador con una correa, y este convierte ese movimiento en la electricidad que queda guardada en la batería.
      - variation: 3
        situation: true
        text: Una mañana helada en Coyhaique das contacto y el motor no parte. Tienes combustible. ¿Qué es lo más probable?
        answer: Que la batería esté descargada
        wrong:
          - text: Que se haya fundido un fusible
            note: El fusible es la primera sospecha cuando falla un accesorio, no cuando el motor no parte.
          - text: Que le falte anticongelante al radiador
            note: Eso puede dañar el radiador, pero no es la causa habitual de que el motor no parta.
        explanation: Si el motor no parte, la primera sospecha es una batería descargada o desconectada. Con frío, la falta de carga se nota más.
  - id: c2-fallas-electricas
    title: Fallas eléctricas menores
    rule: Si un accesorio eléctrico deja de funcionar, revisa primero los fusibles. Si el intermitente destella más rápido, busca una ampolleta quemada.
    source: p. 12
    page: fusibles
    questions:
      - variation: 1
        situation: true
        text: La bocina de tu auto dejó de sonar de un día para otro. ¿Qué revisas primero?
        answer: El estado de los fusibles
        wrong:
          - text: La carga de la batería
            note: Con la batería descargada fallaría mucho más que la bocina.
          - text: La correa del alternador
            note: Una correa floja afecta la carga de todo el sistema, no un solo aparato.
        explanation: Casi todos los accesorios eléctricos están protegidos por un fusible. Si se funde, el accesorio queda sin corriente.
      - variation: 2
        situation: true
        text: Señalizas para virar a la izquierda y la flecha del tablero parpadea mucho más rápido que de costumbre. ¿Qué es probable que ocurra?
        answer: Hay una ampolleta quemada
        wrong:
          - text: Hay un fusible fundido
            note: Con el fusible fundido, el intermitente no parpadearía en absoluto.
          - text: El alternador carga de más
            note: Los problemas de carga se avisan con el testigo de la batería.
        explanation: El destello acelerado delata una ampolleta quemada. Mientras no la cambies, los demás pueden no ver que vas a virar.
      - variation: 3
        text: ¿Para qué sirven los fusibles de un vehículo?
        answer: Para evitar incendios y daños en el sistema eléctrico
        wrong:
          - text: Para evitar que la batería se descargue de noche
            note: Un accesorio encendido descarga la batería aunque su fusible esté sano.
          - text: Para mantener pareja la corriente que da el alternador
            note: Un fusible no regula la corriente, solo la corta al fundirse.
        explanation: El fusible se funde y corta la corriente antes de que se quemen los cables o el aparato que protege.
