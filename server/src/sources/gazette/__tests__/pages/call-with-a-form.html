<!-- Invented test data, in a layout that the gazette uses. -->
<div id="textoxslt">
<p>Las solicitudes se presentarán en el plazo de quince días hábiles desde la publicación.</p><h5>ANEXO I</h5>
<table>
<tr><td>Número de orden</td><td>Denominación del puesto</td><td>Número de puestos</td><td>Nivel de complemento de destino</td><td>Complemento específico anual (euros)</td><td>Grupo de clasificación</td><td>Localidad y provincia</td><td>Perfil del puesto</td></tr>
<tr><td>1</td><td>Canciller</td><td>1</td><td>22</td><td>8.400,00</td><td>A2</td><td>Lima</td><td>Caja</td></tr>
</table>
<p>ANEXO II</p><table>
<tr><td>Orden de preferencia</td><td>Puesto de trabajo</td><td>Nivel</td><td>C. específico</td><td>Localidad</td></tr>
<tr><td>1.º</td><td></td><td></td><td></td><td></td></tr>
<tr><td>2.º</td><td>.....</td><td></td><td></td><td></td></tr>
</table>

</div>
