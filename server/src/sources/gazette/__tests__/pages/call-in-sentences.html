<!-- Invented test data, in a layout that the gazette uses. -->
<div id="textoxslt">
<p>Las solicitudes se presentarán en el plazo de quince días hábiles desde la publicación.</p><h5>ANEXO I</h5>
<p>Oficina Española de Turismo en Roma</p>
<p>1. Consejero/Consejera de Turismo (7000141). Nivel 28. Grupo A1. Complemento específico 17.063,34 euros. Roma.</p>
<p>2. Jefe/Jefa de Área (7000142), nivel 26, subgrupo A1/A2, con un complemento específico de 12.000,00 euros.</p>
</div>
