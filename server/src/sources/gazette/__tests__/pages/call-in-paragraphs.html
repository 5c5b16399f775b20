<!-- Invented test data, in a layout that the gazette uses. -->
<div id="textoxslt">
<p>Las solicitudes se presentarán en el plazo de quince días hábiles desde la publicación.</p><h5>ANEXO I</h5>
<p>Subsecretaría. Consejería de Finanzas en Bruselas.</p>
<p>N.º de orden: 1. Puesto: Consejero/Consejera (7000131). N.º de plazas: 1. Nivel C.D.: 30. C. específico: 21.299,18 €. Localidad: Bruselas. Adscripción: AD: AE. GR: A1. Cuerpo: EX11.</p>
<p>Méritos:</p>
<p>– Experiencia en: negociación presupuestaria.</p>
<p>– Inglés, nivel C1.</p>
<p>N.º de orden: 2.</p>
<p>Embajada en Japón</p>
<p>Denominación del puesto: Agregado/Agregada.</p>
<p>Código: 7000132.</p>
<p>Nivel: 26, complemento específico: 11.243,33 euros, grupo: A1/A2, localidad: Tokio.</p>
</div>
