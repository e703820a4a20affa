id: t9-documentos
title: Los papeles del vehículo
pages:
  - key: obligatorios
    title: Lo que todo vehículo lleva
    body: |
      En un control te pedirán tu licencia y los documentos del vehículo. Para circular, todo vehículo motorizado necesita cuatro cosas:

      | Qué | Dónde se obtiene |
      | --- | --- |
      | Placa patente | Registro Civil |
      | Permiso de circulación | Municipalidad |
      | Certificado del seguro obligatorio (SOAP) | Compañía de seguros |
      | Certificado de revisión técnica | Planta autorizada |

      Un auto nuevo lleva, en vez de la revisión técnica, su **certificado de homologación**, que acredita que cumple las normas de emisiones y de seguridad.

      No basta con haber hecho los trámites: los certificados deben estar **vigentes** y **andar contigo en el vehículo**. No portar el SOAP o el permiso vigentes, o circular sin la revisión al día, es una infracción grave.

      > Si falta la patente, el permiso de circulación o el SOAP, Carabineros o los inspectores municipales **retiran el vehículo de circulación**, y queda a disposición del Juzgado de Policía Local.
  - key: patente
    title: La placa patente
    body: |
      La patente es la identidad del vehículo. La entrega el **Servicio de Registro Civil e Identificación**, que también lleva el Registro Nacional de Vehículos Motorizados. Ahí figuran los datos de cada vehículo, quién es su dueño y si tiene embargos o prohibiciones.

      - **Si compras un auto usado**, debes pedir que lo inscriban a tu nombre en ese registro.
      - **Si compras uno nuevo**, la automotora debe entregártelo con las placas **ya instaladas**. Lo exige desde 2023 la Ley Patente Cero Días: no hay días de gracia para andar sin ellas.

      La patente tiene que poder leerse completa, sin marcos, luces ni accesorios que la tapen.

      | Conducir con la patente | Es |
      | --- | --- |
      | Sin grabar en vidrios y espejos laterales | Infracción grave |
      | Ausente, oculta o ilegible | Infracción gravísima |
      | Falsa, adulterada o de otro vehículo | Delito |
  - key: permiso
    title: El permiso de circulación
    body: |
      A pesar de su nombre, el permiso de circulación no certifica que el auto esté en buen estado ni que sepas manejarlo. Es un **impuesto** por el vehículo, que se paga **cada año a la Municipalidad**.

      Cada tipo de vehículo tiene su mes de pago. Para los autos particulares y las motos es **marzo**, sea cual sea su patente. Los vehículos nuevos son la excepción, porque necesitan su primer permiso para empezar a circular.

      La Municipalidad te lo entrega si demuestras dos cosas, así que conviene hacer los trámites en este orden:

      1. Comprueba que tu **revisión técnica** esté vigente.
      2. Contrata el **SOAP** del nuevo período y guarda el certificado de la póliza.
      3. Con ambos documentos, **paga el permiso**.

      > Con la revisión técnica vencida no puedes obtener el permiso. No lo descubras el último día de marzo.
  - key: soap
    title: El seguro obligatorio
    body: |
      SOAP significa **Seguro Obligatorio de Accidentes Personales**, y la palabra clave es *personales*: protege a las personas, no a las cosas.

      Cubre la **muerte y las lesiones corporales** que un siniestro con el vehículo cause a:

      - quien conduce;
      - quienes viajan en él;
      - cualquier tercero afectado, como un peatón o una ciclista.

      Paga **sin importar de quién fue la culpa**. Cubre al peatón que cruzó con rojo, y también a quien conducía y provocó el choque. No hay que esperar a que un juez decida.

      Lo que **no cubre** son los daños materiales: ni tu auto, ni el del otro, ni la reja que botaste. Para eso existen seguros voluntarios, que no reemplazan al SOAP. Tenlo presente si prestas tu auto, porque como dueño respondes por los daños junto con quien lo conducía.

      El SOAP se contrata **cada año** con una compañía de seguros.
  - key: revision-tecnica
    title: La revisión técnica
    body: |
      La revisión técnica comprueba que el vehículo puede circular sin poner en riesgo a nadie ni contaminar de más. Se examinan, entre otras cosas, la dirección, los frenos, las luces, los neumáticos y la combustión del motor.

      Para que no vaya todo el mundo a la vez, el mes depende del **último dígito de la patente**:

      | Mes | Último dígito |
      | --- | --- |
      | Enero | 9 |
      | Febrero | 0 |
      | Abril | 1 |
      | Mayo | 2 |
      | Junio | 3 |
      | Julio | 4 |
      | Agosto | 5 |
      | Septiembre | 6 |
      | Octubre | 7 |
      | Noviembre | 8 |

      También puedes hacerla en el **mes anterior** al que te toca. Confirma tu fecha en el sitio prt.cl.

      > Un truco: del 1 al 8, suma 3 y obtienes el número del mes. Una patente terminada en 5 va en el mes 8, agosto. En marzo y en diciembre no le toca a nadie.
concepts:
  - id: c9-documentos-vehiculo
    title: Documentos obligatorios
    rule: Un vehículo debe llevar patente, permiso de circulación, SOAP y revisión técnica u homologación vigentes; sin alguno de los tres primeros es retirado de circulación.
    source: pp. 139-140, 144
    page: obligatorios
    questions:
      - variation: 1
        situation: true
        text: En un control descubren que tu auto no tiene SOAP. Todo lo demás está al día. Además de cursarte la infracción, ¿qué corresponde que haga Carabineros?
        answer: Retirar el auto de circulación
        wrong:
          - text: Darte cinco días para contratarlo
            note: No hay un plazo de gracia para circular sin el seguro obligatorio.
          - text: Suspenderte la licencia por un mes
            note: Esta falta, por sí sola, no suspende la licencia; la medida recae en el vehículo.
        explanation: Sin patente, permiso de circulación o SOAP, el vehículo no puede seguir y queda a disposición del Juzgado de Policía Local.
      - variation: 2
        situation: true
        text: Te prestan un auto de ocho años. En la guantera están el permiso de circulación y el SOAP, vigentes. ¿Qué otro documento del vehículo debes llevar?
        answer: El certificado de revisión técnica
        wrong:
          - text: Un poder notarial de su dueño
            note: No está entre los documentos que se exigen para circular por el país.
          - text: El certificado de multas al día
            note: No es un documento que deba portarse en el vehículo.
        explanation: Junto con el permiso y el seguro, hay que portar la prueba vigente de que el vehículo pasó su revisión.
      - variation: 3
        text: ¿Qué documento lleva un auto nuevo en lugar del certificado de revisión técnica?
        answer: El certificado de homologación
        wrong:
          - text: La garantía del fabricante
            note: Es un compromiso comercial y no acredita nada ante un control.
          - text: El certificado de primera inscripción
            note: La inscripción dice de quién es el auto, no si cumple las normas técnicas.
        explanation: La homologación acredita que el vehículo nuevo cumple las normas de emisiones y de seguridad del país.
  - id: c9-patente
    title: Patente e inscripción
    rule: El Registro Civil otorga la patente e inscribe cada vehículo a nombre de su dueño; ninguno puede circular sin ella a la vista, ni siquiera uno nuevo.
    source: pp. 139, 143
    page: patente
    questions:
      - variation: 1
        situation: true
        text: Le compras un auto usado a una vecina. ¿Dónde debe quedar inscrito a tu nombre?
        answer: En el Registro Civil
        wrong:
          - text: En la Dirección de Tránsito
            note: La Municipalidad cobra el permiso de circulación, pero no lleva el registro de dueños.
          - text: En el Ministerio de Transportes
            note: El ministerio homologa los vehículos nuevos, pero no los inscribe.
        explanation: El Registro Civil entrega las patentes y mantiene el Registro Nacional de Vehículos Motorizados, donde consta de quién es cada uno.
      - variation: 2
        situation: true
        text: Compras un auto nuevo. ¿Quién debe encargarse de que tenga puestas sus placas patentes, y cuándo?
        answer: La automotora, antes de la entrega
        wrong:
          - text: Tú, dentro de cinco días, portando la factura
            note: No existe un período de gracia con la factura.
          - text: La automotora, dentro del primer mes
            note: El auto no puede circular ni un día sin sus placas.
        explanation: La Ley Patente Cero Días obliga a entregar todo vehículo nuevo con sus placas instaladas.
      - variation: 3
        situation: true
        text: Instalas un portabicicletas que tapa parte de la patente trasera. La delantera se lee bien. ¿Cometes una infracción al circular así?
        answer: Sí, una gravísima, como si no la llevaras
        wrong:
          - text: Sí, una leve, aunque la placa siga puesta
            note: Una placa tapada se sanciona igual que una ausente.
          - text: No, si está grabada en los vidrios
            note: El grabado es una exigencia adicional y no sustituye a la placa.
        explanation: La patente sirve si se puede leer completa. Cualquier objeto o accesorio que lo impida es una infracción gravísima.
  - id: c9-permiso-circulacion
    title: Permiso de circulación
    rule: El permiso de circulación es un impuesto municipal anual, que los autos particulares pagan en marzo con la revisión técnica y el SOAP vigentes.
    source: pp. 139-140
    page: permiso
    questions:
      - variation: 1
        text: ¿Qué es el permiso de circulación?
        answer: Un impuesto anual que se paga a la Municipalidad
        wrong:
          - text: Un certificado anual del buen estado del vehículo
            note: El estado del vehículo lo certifica la revisión técnica.
          - text: Un derecho anual que se paga al Registro Civil
            note: El Registro Civil entrega la patente, pero no cobra el permiso.
        explanation: Es un tributo por el vehículo. Lo cobra la Municipalidad y hay que renovarlo todos los años.
      - variation: 2
        situation: true
        text: Vas a renovar el permiso de circulación de tu auto. ¿Qué debes tener vigente para que te lo den?
        answer: La revisión técnica y el seguro obligatorio
        wrong:
          - text: La revisión técnica y tu licencia
            note: La licencia no es un requisito del permiso, y falta el SOAP.
          - text: El seguro obligatorio y tu licencia
            note: La licencia no es un requisito del permiso, y falta la revisión técnica.
        explanation: El permiso es del vehículo, así que sus requisitos también lo son. Con la revisión vencida o sin SOAP no te lo entregan.
      - variation: 3
        situation: true
        text: En agosto compraste un auto particular usado, con patente terminada en 7 y los papeles al día. ¿En qué mes te toca pagar su próximo permiso de circulación?
        answer: En marzo
        wrong:
          - text: En octubre
            note: Ese es el mes de su revisión técnica, que sí depende de la patente.
          - text: En agosto
            note: Cambiar de dueño no cambia la fecha del permiso.
        explanation: El mes del permiso depende del tipo de vehículo, y es el mismo para todos los autos particulares y las motos.
  - id: c9-soap
    title: Qué cubre el SOAP
    rule: El SOAP cubre la muerte y las lesiones de quien conduce, de sus pasajeros y de terceros, sin importar la culpa; no cubre daños materiales.
    source: p. 139
    page: soap
    questions:
      - variation: 1
        situation: true
        text: Por un descuido tuyo chocas un auto estacionado y te fracturas una muñeca. ¿Qué cubre tu SOAP?
        answer: Solo la atención de tu lesión
        wrong:
          - text: Solo el arreglo del otro auto
            note: El SOAP no paga daños materiales, ni propios ni ajenos.
          - text: Tu lesión y el arreglo del otro auto
            note: Para los daños a terceros necesitas un seguro voluntario.
        explanation: Es un seguro de accidentes personales. Cubre a las personas, incluida la que tuvo la culpa, y no a las cosas.
      - variation: 2
        situation: true
        text: Un peatón cruza con luz roja, no alcanzas a frenar y queda lesionado. ¿Lo cubre el SOAP de tu auto?
        answer: Sí, porque es un tercero afectado
        wrong:
          - text: No, porque no viajaba en tu vehículo
            note: El seguro cubre también a quienes van fuera del vehículo.
          - text: No, porque el siniestro lo provocó él
            note: La cobertura no depende de quién tuvo la culpa.
        explanation: El SOAP protege a toda persona lesionada en un siniestro con el vehículo, sin atender a quién lo causó.
      - variation: 3
        text: ¿En cuál de estos casos NO sirve el SOAP?
        answer: Botas el portón de un vecino al retroceder
        wrong:
          - text: Vuelcas sin chocar con nadie y te lesionas
            note: Quien conduce está cubierto, aunque no participe otro vehículo.
          - text: Chocas por tu culpa y se lesiona tu acompañante
            note: Quienes viajan en el vehículo están cubiertos, sea de quien sea la culpa.
        explanation: Un portón es un daño material. El seguro obligatorio responde por muertes y lesiones corporales.
  - id: c9-revision-tecnica
    title: El mes de la revisión técnica
    rule: El último dígito de la patente fija el mes de la revisión técnica, que también puede hacerse en el mes anterior.
    source: p. 140
    page: revision-tecnica
    questions:
      - variation: 1
        situation: true
        text: Esta es la patente de tu auto. ¿Qué mes le asigna el calendario de revisión técnica?
        picture: c9-patente
        alt: Una placa patente chilena con las letras LK·PB y los números 74
        answer: Julio
        wrong:
          - text: Abril
            note: El dígito no es el número del mes; abril corresponde a las terminadas en 1.
          - text: Octubre
            note: Octubre corresponde al 7, y el dígito que cuenta es el último.
        explanation: Manda el último dígito, el 4. Del 1 al 8, basta sumarle 3 para obtener el número del mes.
      - variation: 2
        situation: true
        text: A tu auto le toca la revisión técnica en septiembre, pero estarás de viaje todo ese mes. ¿En qué otro mes te permite hacerla el calendario?
        answer: En agosto
        wrong:
          - text: En octubre
            note: El calendario deja adelantarla, no atrasarla.
          - text: En marzo
            note: Marzo es el mes del permiso de circulación.
        explanation: La revisión puede hacerse en el mes asignado o en el inmediatamente anterior.
      - variation: 3
        text: ¿De qué depende el mes en que un auto particular debe pasar la revisión técnica?
        answer: Del último dígito de su patente
        wrong:
          - text: Del primer dígito de su patente
            note: El calendario usa el número con que termina la patente.
          - text: Del mes en que fue inscrito
            note: La fecha de inscripción no influye en el calendario.
        explanation: Así los vehículos se reparten a lo largo del año y las plantas no se saturan antes del pago del permiso.
