<!-- Invented test data, in a layout that the gazette uses. -->
<div id="textoxslt">
<p>Las solicitudes se presentarán en el plazo de quince días hábiles desde la publicación.</p><h5>ANEXO I</h5>
<table>
<tr><td>N.º orden</td><td>1</td><td>Código</td><td>7000111</td></tr>
<tr><td>Unidad</td><td colspan="3">Embajada en Perú</td></tr>
<tr><td>Denominación</td><td colspan="3">Canciller</td></tr>
<tr><td>Nivel</td><td>22</td><td>Complemento específico</td><td>8.400,00 €</td></tr>
<tr><td>Subgrupo</td><td>A2/C1</td><td>Localidad</td><td>Lima</td></tr>
<tr><td>Funciones</td><td colspan="3"><p>Caja.</p><p>Dirección de equipos.</p></td></tr>
</table>
<table>
<tr><td>N.º orden</td><td>2</td><td>Código</td><td>7000112</td></tr>
<tr><td>Unidad</td><td colspan="3">Consulado General en Lyon</td></tr>
<tr><td>Denominación</td><td colspan="3">Vicecanciller</td></tr>
<tr><td>Nivel</td><td>22</td><td>Complemento específico</td><td>8.400,00 €</td></tr>
<tr><td>Subgrupo</td><td>A2/C1</td><td>Localidad</td><td>Lyon</td></tr>
<tr><td>Funciones</td><td colspan="3"><p>Caja.</p><p>Dirección de equipos.</p></td></tr>
</table>

</div>
